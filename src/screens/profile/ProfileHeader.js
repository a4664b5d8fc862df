import {useProfile} from '@smetka/core/hooks/profile/useProfile';
import {RADII} from '@smetka/core/tokens';
import User from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {ScreenHeader} from '~components/Layout';
import PlanBadge from '~screens/plan/PlanBadge';
import useTheme from '~theme/useTheme';

const ProfileHeader = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {name, initials, contact, logoUri} = useProfile();

  const placeholder = initials ? (
    <ThemedText variant="metric" color="accentText" allowFontScaling={false}>
      {initials}
    </ThemedText>
  ) : (
    <User size={26} color={colors.accentText} />
  );

  return (
    <ScreenHeader title={t('account.title')} hasBackButton>
      <View style={styles.row}>
        <View
          aria-hidden
          style={[styles.tile, {backgroundColor: colors.headerText}]}>
          {logoUri ? (
            <Image
              source={{uri: logoUri}}
              resizeMode="contain"
              style={styles.logo}
            />
          ) : (
            placeholder
          )}
        </View>
        <View style={styles.columns}>
          <View style={styles.texts}>
            <ThemedText variant="heading" color="headerText" numberOfLines={2}>
              {name}
            </ThemedText>
            <ThemedText
              variant="caption"
              color="headerSecondaryText"
              numberOfLines={1}>
              {contact}
            </ThemedText>
          </View>
          <PlanBadge />
        </View>
      </View>
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14, marginTop: -6},
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  logo: {width: 48, height: 48},
  // The badge wraps under a long name.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  texts: {maxWidth: '100%'},
});

export default ProfileHeader;
