const EstimatePanel = () => null;

export default EstimatePanel;
