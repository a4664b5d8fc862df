import {useIndustryPicker} from '@smetka/core/hooks/auth/useIndustryPicker';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CodeXml from 'lucide-react-native/icons/code-xml';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Languages from 'lucide-react-native/icons/languages';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Palette from 'lucide-react-native/icons/palette';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Trees from 'lucide-react-native/icons/trees';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import {useTranslation} from 'react-i18next';
import {ActionButton, IconTile, ListCard, ListRow} from '~components/Common';
import {
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScroll,
} from '~components/Layout';
import useTheme from '~theme/useTheme';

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

const IndustryScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {industries, isFirstChoice, selectedId, setSelectedId, saveIndustry} =
    useIndustryPicker({
      onSaved: () => navigation.canGoBack() && navigation.goBack(),
    });
  return (
    <Screen>
      <ScreenHeader
        hasBackButton={!isFirstChoice}
        title={t('auth.industry.title')}
        subtitle={t('auth.industry.subtitle')}
      />
      <ScreenScroll canRefresh={false}>
        <ListCard role="radiogroup">
          {industries.map(({id, name}) => (
            <ListRow
              key={id}
              role="radio"
              aria-checked={id === selectedId}
              isCompact
              title={name}
              leading={
                <IconTile
                  icon={ICONS_BY_INDUSTRY[id]}
                  tone={id === selectedId ? 'warning' : 'neutral'}
                />
              }
              trailing={
                id === selectedId && (
                  <CircleCheck size={24} color={colors.warning} />
                )
              }
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ListCard>
      </ScreenScroll>
      <ScreenFooter>
        <ActionButton
          label={t(isFirstChoice ? 'common.continue' : 'common.save')}
          isDisabled={!selectedId}
          onPress={saveIndustry}
        />
      </ScreenFooter>
    </Screen>
  );
};

export default IndustryScreen;
