// The Codegen spec of CallerLabelsModule.kt and CallerLabelsModule.mm. Only Codegen reads its annotations.
// @flow
import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** `phone` is E.164 and unique in the list. `address` may be empty. */
type CallerLabel = {phone: string, name: string, address: string};

export interface Spec extends TurboModule {
  /** Replaces the stored list. An empty list turns the labels off. */
  +setLabels: (labels: Array<CallerLabel>) => Promise<void>;
  /** Android: `unsupported`, `screening_role`, `contacts`, `notifications`, `overlay`. iOS: `call_directory`. */
  +getMissingRequirements: () => Promise<Array<string>>;
  /** Opens the system prompt or settings page for `screening_role`, `overlay` or `call_directory`. */
  +requestRequirement: (requirement: string) => Promise<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('CallerLabels'): Spec);
