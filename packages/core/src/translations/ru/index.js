import account from './account.js';
import auth from './auth.js';
import billing from './billing.js';
import calendar from './calendar.js';
import clients from './clients.js';
import common from './common.js';
import device from './device.js';
import documents from './documents.js';
import errors from './errors.js';
import estimate from './estimate.js';
import finances from './finances.js';
import orders from './orders.js';
import photos from './photos.js';
import plan from './plan.js';
import priceList from './priceList.js';
import search from './search.js';
import sync from './sync.js';
import tasks from './tasks.js';
import today from './today.js';
import visits from './visits.js';
import web from './web.js';

export default {
  account,
  auth,
  billing,
  calendar,
  clients,
  common,
  device,
  documents,
  errors,
  estimate,
  finances,
  orders,
  photos,
  plan,
  priceList,
  search,
  sync,
  tasks,
  today,
  visits,
  web,
};
