import CircleCheck from 'lucide-react-native/icons/circle-check';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider, ListRow, ThemedText} from '~components/Common';
import {OverlaySheet} from '~components/Layout';
import useTheme from '~theme/useTheme';

/** The menu of `chooseOption`. On the phone, an option may also have an `icon`. */
const OptionMenu = ({title, message, options, onClose}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <OverlaySheet title={title ?? t('common.more')} onClose={onClose}>
      {message ? (
        <ThemedText color="secondaryText">{message}</ThemedText>
      ) : null}
      <View>
        {options.map((option, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              icon={option.icon}
              title={option.label}
              titleColor={option.isDestructive ? 'danger' : 'text'}
              subtitle={option.description}
              aria-selected={option.isSelected}
              trailing={
                option.isSelected && (
                  <CircleCheck size={22} color={colors.warning} />
                )
              }
              onPress={() => onClose(option.value)}
            />
          </Fragment>
        ))}
      </View>
    </OverlaySheet>
  );
};

export default OptionMenu;
