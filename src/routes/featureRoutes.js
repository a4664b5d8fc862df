import calendarRoutes from '~screens/calendar/routes';
import clientsRoutes from '~screens/clients/routes';
import documentsRoutes from '~screens/documents/routes';
import estimateRoutes from '~screens/estimate/routes';
import financesRoutes from '~screens/finances/routes';
import ordersRoutes from '~screens/orders/routes';
import photosRoutes from '~screens/photos/routes';
import priceListRoutes from '~screens/priceList/routes';
import profileRoutes from '~screens/profile/routes';
import tasksRoutes from '~screens/tasks/routes';
import todayRoutes from '~screens/today/routes';

/** Each feature lists its full `screens` and its `sheets` by route name. */
const FEATURE_ROUTES = [
  calendarRoutes,
  clientsRoutes,
  documentsRoutes,
  estimateRoutes,
  financesRoutes,
  ordersRoutes,
  photosRoutes,
  priceListRoutes,
  profileRoutes,
  tasksRoutes,
  todayRoutes,
];

const mergeRoutes = kind =>
  Object.assign({}, ...FEATURE_ROUTES.map(routes => routes[kind]));

export const SCREENS_BY_NAME = mergeRoutes('screens');
export const SHEETS_BY_NAME = mergeRoutes('sheets');
