import {isApprovalPending} from '@smetka/domain/agreedEstimate';

const LINK_KINDS = ['estimate', 'report'];

export const getLinkUrl = (apiUrl, link) => `${apiUrl}/share/${link.token}`;

/** Returns `{key, kind, link?, hasPendingApproval?}` for each active link of an order, and for each kind that has none. */
export function listLinkItems({order, shareLinks}) {
  return LINK_KINDS.flatMap(kind => {
    const links = shareLinks.filter(
      link => link.kind === kind && !link.revoked,
    );
    return links.length > 0
      ? links.map(link => ({
          key: link.id,
          kind,
          link,
          hasPendingApproval: isApprovalPending(link, order),
        }))
      : [{key: kind, kind}];
  });
}

/** Returns `{section, label}` for the order's tasks and photos, with the number that a report shows. */
export function listVisibilityItems(group, t) {
  return ['tasks', 'photos']
    .filter(section => group[section].length > 0)
    .map(section => ({
      section,
      label: t(`documents.links.visible.${section}`, {
        visibleCount: group[section].filter(record => record.is_client_visible)
          .length,
        totalCount: group[section].length,
      }),
    }));
}
