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
  {to: '/', labelKey: 'web.navigation.today', icon: Sun},
  {to: '/orders', labelKey: 'web.navigation.orders', icon: Briefcase},
  {to: '/calendar', labelKey: 'web.navigation.calendar', icon: CalendarDays},
  {to: '/clients', labelKey: 'web.navigation.clients', icon: Users},
  {to: '/finances', labelKey: 'web.navigation.finances', icon: Wallet},
  {to: '/price-list', labelKey: 'web.navigation.priceList', icon: List},
  {to: '/templates', labelKey: 'web.navigation.templates', icon: ListChecks},
];
