import {Button, Group, Image} from '@mantine/core';
import {useLogoEditor} from '@smetka/core/hooks/documents/useLogoEditor';
import {ImagePlus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import classes from './documents.module.css';

const LogoField = () => {
  const {t} = useTranslation();
  const logo = useLogoEditor();
  return (
    <Group gap="xs">
      {logo.uri && (
        <Image
          src={logo.uri}
          alt={t('documents.logo.title')}
          w={56}
          h={56}
          fit="contain"
          bg="var(--color-header-text)"
          className={classes.outlined}
        />
      )}
      <Button
        variant="default"
        leftSection={<ImagePlus size={18} />}
        loading={logo.isUploading}
        onClick={logo.pickLogo}>
        {logo.pickLabel}
      </Button>
      {logo.hasLogo && (
        <Button
          variant="subtle"
          color="danger"
          loading={logo.isDeleting}
          onClick={logo.deleteLogo}>
          {t('documents.logo.remove')}
        </Button>
      )}
    </Group>
  );
};

export default LogoField;
