// Crash reports contain the error class and the stack, and no customer data.
// Breadcrumbs and sessions are turned off in CrashReporter.kt and CrashReporter.swift.
import Bugsnag from '@bugsnag/react-native';
import {DomainError} from '@smetka/domain/errors';
import {HAS_BUGSNAG_KEY} from './buildSettings';

function removeCustomerData(event) {
  const {originalError} = event;
  // A message can quote a record, and the metadata holds any thrown value that is not an Error.
  event.errors.forEach(error => {
    error.errorMessage =
      originalError instanceof DomainError ? originalError.code : '';
  });
  Object.keys(event.toJSON().metaData).forEach(section =>
    event.clearMetadata(section),
  );
  event.setUser();
}

export function createCrashReporter() {
  // Bugsnag.start throws unless the native layer has started, which needs the key.
  if (!HAS_BUGSNAG_KEY) {
    return {reportError: error => console.warn(error)};
  }
  Bugsnag.start({onError: removeCustomerData});
  return {reportError: error => Bugsnag.notify(error)};
}
