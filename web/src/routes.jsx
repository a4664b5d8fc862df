import CrashPlaceholder from './components/CrashPlaceholder';
import AccountRoot from './layout/AccountRoot';
import LoadingPage from './pages/status/LoadingPage';
import CrashPage from './pages/status/CrashPage';

const PAGE_IMPORTS_BY_PATH = {
  '/': () => import('./pages/today/TodayPage'),
  '/orders': () => import('./pages/orders/OrdersPage'),
  '/orders/:orderId': () => import('./pages/orders/OrderPage'),
  '/calendar': () => import('./pages/calendar/CalendarPage'),
  '/clients': () => import('./pages/clients/ClientsPage'),
  '/clients/:clientId': () => import('./pages/clients/ClientPage'),
  '/finances': () => import('./pages/finances/FinancesPage'),
  '/finances/debtors': () => import('./pages/finances/DebtorsPage'),
  '/finances/expenses': () => import('./pages/finances/ExpensesPage'),
  '/price-list': () => import('./pages/priceList/PriceListPage'),
  '/templates': () => import('./pages/tasks/TaskTemplatesPage'),
  '/profile': () => import('./pages/profile/ProfilePage'),
  '/pro': () => import('./pages/plan/ProPage'),
  '/sync': () => import('./pages/sync/SyncPage'),
  '/deleted': () => import('./pages/profile/RecentlyDeletedPage'),
  '*': () => import('./pages/status/NotFoundPage'),
};

const pageRoutes = Object.entries(PAGE_IMPORTS_BY_PATH).map(
  ([path, importPage]) => ({
    path,
    lazy: async () => ({Component: (await importPage()).default}),
  }),
);

export const routes = [
  {
    element: <AccountRoot />,
    hydrateFallbackElement: <LoadingPage />,
    errorElement: <CrashPage />,
    // A page that throws leaves the navigation usable.
    children: [{errorElement: <CrashPlaceholder />, children: pageRoutes}],
  },
];
