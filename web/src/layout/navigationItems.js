import {
  Briefcase,
  CalendarDays,
  List,
  ListChecks,
  Sun,
  Users,
  Wallet,
} from 'lucide-react';

export const NAVIGATION_ITEMS = [
  {to: '/', labelKey: 'common.today', icon: Sun},
  {to: '/orders', labelKey: 'common.tabs.orders', icon: Briefcase},
  {to: '/calendar', labelKey: 'common.tabs.calendar', icon: CalendarDays},
  {to: '/clients', labelKey: 'common.tabs.clients', icon: Users},
  {to: '/finances', labelKey: 'common.tabs.finances', icon: Wallet},
  {to: '/price-list', labelKey: 'priceList.title', icon: List},
  {to: '/templates', labelKey: 'tasks.templates.title', icon: ListChecks},
];
