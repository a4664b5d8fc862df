import PlanScreen from '~screens/plan/PlanScreen';

export default {screens: {Plan: PlanScreen}};
