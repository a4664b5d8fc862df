import {Box, Center, Group, Image, Text, Title} from '@mantine/core';
import {useProfile} from '@smetka/core/hooks/profile/useProfile';
import {
  Building,
  ChevronRight,
  List,
  ListChecks,
  PaintRoller,
  User,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import {useEditor} from '../../hooks/useEditor';
import BusinessDetailsModal from '../documents/BusinessDetailsModal';
import PlanBadge from '../plan/PlanBadge';
import IndustryDialog from './IndustryDialog';

const CHEVRON = <ChevronRight size={18} color="var(--color-control-border)" />;

const BusinessCard = () => {
  const {t} = useTranslation();
  const {name, initials, contact, logoUri, industryName, priceListSummary} =
    useProfile();
  const [editor, openEditor] = useEditor();
  return (
    <Card isFlush pt={0}>
      <Group
        gap="sm"
        p="md"
        mb={8}
        bg="var(--color-header)"
        bdrs="var(--radius-card)">
        <Center
          aria-hidden
          w={56}
          h={56}
          bdrs="md"
          fz={20}
          fw={700}
          bg="var(--color-header-text)"
          c="var(--color-accent-text)">
          {logoUri ? (
            <Image src={logoUri} alt="" w={48} h={48} fit="contain" />
          ) : (
            initials || <User size={26} />
          )}
        </Center>
        <Box flex="1 1 9rem" miw={0}>
          <Title order={2} c="var(--color-header-text)">
            {name}
          </Title>
          <Text size="sm" c="var(--color-header-secondary-text)">
            {contact}
          </Text>
        </Box>
        <PlanBadge />
      </Group>
      <ListRow
        icon={Building}
        title={t('account.businessDetails')}
        trailing={CHEVRON}
        onClick={() => openEditor(BusinessDetailsModal)}
      />
      <ListRow
        icon={PaintRoller}
        title={t('account.industry')}
        subtitle={industryName}
        trailing={CHEVRON}
        onClick={() => openEditor(IndustryDialog)}
      />
      <ListRow
        icon={List}
        title={t('priceList.title')}
        subtitle={priceListSummary}
        trailing={CHEVRON}
        to="/price-list"
      />
      <ListRow
        icon={ListChecks}
        title={t('tasks.templates.title')}
        trailing={CHEVRON}
        to="/templates"
      />
      {editor}
    </Card>
  );
};

export default BusinessCard;
