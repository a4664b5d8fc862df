/** Records the list in `labels`. Set `missingRequirements` to simulate a missing role or permission. */
export class FakeCallerLabels {
  labels = [];
  missingRequirements = [];
  grantsRequests = true;

  getMissingRequirements = async () => [...this.missingRequirements];

  requestRequirement = async requirement => {
    if (this.grantsRequests) {
      this.missingRequirements = this.missingRequirements.filter(
        name => name !== requirement,
      );
    }
  };

  setLabels = async labels => {
    this.labels = labels;
  };
}
