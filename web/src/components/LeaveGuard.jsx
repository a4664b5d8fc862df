import NavigationBlocker from './NavigationBlocker';

/** Asks before navigation or a reload discards the input of `form`. The form's `onSaved` can navigate freely. */
const LeaveGuard = ({form}) =>
  !form.formState.isSubmitting &&
  form.isDirty && <NavigationBlocker confirmLeave={form.confirmLeave} />;

export default LeaveGuard;
