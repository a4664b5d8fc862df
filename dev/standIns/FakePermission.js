/** A system permission. Set `permissionStatus` directly, or `promptResult` to choose the user's answer. */
export class FakePermission {
  /** @type {'undetermined' | 'granted' | 'denied'} */
  permissionStatus = 'undetermined';
  promptResult = 'granted';
  promptCount = 0;

  getPermissionStatus = async () => this.permissionStatus;

  /** Like the system, prompts only until the user has answered. */
  requestPermission = async () => {
    if (this.permissionStatus === 'undetermined') {
      this.promptCount += 1;
      this.permissionStatus = this.promptResult;
    }
    return this.permissionStatus;
  };
}
