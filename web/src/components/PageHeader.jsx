import {Anchor, Breadcrumbs, Group, Text, Title} from '@mantine/core';
import {useDocumentTitle} from '@mantine/hooks';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import classes from './PageHeader.module.css';
import SearchButton from './SearchButton';

const LONG_TITLE_LENGTH = 50;

const renderBreadcrumb = ({label, to}) =>
  to ? (
    <Anchor
      key={to}
      component={Link}
      to={to}
      size="sm"
      c="dimmed"
      className={classes.breadcrumb}>
      {label}
    </Anchor>
  ) : (
    <Text key={label} span size="sm" c="dimmed" truncate>
      {label}
    </Text>
  );

const PageHeader = ({title, breadcrumbs, subtitle, badge, actions}) => {
  const {t} = useTranslation();
  useDocumentTitle(`${title} · ${t('common.appName')}`);
  const isLongTitle = title.length > LONG_TITLE_LENGTH;
  return (
    <header
      className={classes.header}
      data-long-title={isLongTitle || undefined}>
      <div className={classes.heading}>
        <div className={classes.texts}>
          {breadcrumbs && (
            <Breadcrumbs separatorMargin={6} fz="sm" mb={4}>
              {breadcrumbs.map(renderBreadcrumb)}
            </Breadcrumbs>
          )}
          <Group gap="0.25rem 0.625rem">
            <Title order={1} size={isLongTitle ? 'h2' : 'h1'} miw={0}>
              {title}
            </Title>
            {badge}
          </Group>
          {subtitle && (
            <Text component="div" size="sm" c="dimmed">
              {subtitle}
            </Text>
          )}
        </div>
        <SearchButton />
      </div>
      {actions && <div className={classes.actions}>{actions}</div>}
    </header>
  );
};

export default PageHeader;
