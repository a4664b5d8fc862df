import AgreementSheet from './AgreementSheet';
import DiscountSheet from './DiscountSheet';
import EstimateNameSheet from './EstimateNameSheet';
import WorkLineEditSheet from './WorkLineEditSheet';
import WorkLinePickerScreen from './WorkLinePickerScreen';

export default {
  screens: {WorkLinePicker: WorkLinePickerScreen},
  sheets: {
    EstimateAgreement: AgreementSheet,
    EstimateDiscount: DiscountSheet,
    EstimateName: EstimateNameSheet,
    WorkLineEdit: WorkLineEditSheet,
  },
};
