import {
  BriefcaseBusiness,
  Camera,
  CircleCheck,
  CodeXml,
  HardHat,
  Languages,
  PaintRoller,
  Palette,
  PartyPopper,
  Trees,
  Truck,
  Wrench,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import IconTile from '../../components/IconTile';
import classes from './IndustryOptions.module.css';

const ICONS_BY_INDUSTRY = {
  construction: HardHat,
  renovation: PaintRoller,
  land_work: Trees,
  equipment_repair: Wrench,
  special_machinery: Truck,
  events: PartyPopper,
  photo_video_sound: Camera,
  business_services: BriefcaseBusiness,
  text_translation: Languages,
  it: CodeXml,
  design_marketing: Palette,
};

/** `picker` is the result of useIndustryPicker. */
const IndustryOptions = ({picker: {industries, selectedId, setSelectedId}}) => {
  const {t} = useTranslation();
  return (
    <div
      role="radiogroup"
      aria-label={t('auth.industry.title')}
      className={classes.options}>
      {industries.map(({id, name}) => (
        <label key={id} className={classes.option}>
          <input
            type="radio"
            name="industry"
            checked={id === selectedId}
            onChange={() => setSelectedId(id)}
          />
          <IconTile
            icon={ICONS_BY_INDUSTRY[id]}
            tone={id === selectedId ? 'warning' : 'neutral'}
          />
          <span className={classes.name}>{name}</span>
          {id === selectedId && (
            <CircleCheck size={22} color="var(--color-warning)" />
          )}
        </label>
      ))}
    </div>
  );
};

export default IndustryOptions;
