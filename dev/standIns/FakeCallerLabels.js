/** Records the list in `labels`. Set `missingRequirements` to simulate a missing role or permission. */
export class FakeCallerLabels {
  labels = [];
  missingRequirements = [];

  getMissingRequirements = async () => [...this.missingRequirements];

  requestRequirement = async requirement => {
    this.missingRequirements = this.missingRequirements.filter(
      name => name !== requirement,
    );
  };

  setLabels = async labels => {
    this.labels = labels;
  };
}
