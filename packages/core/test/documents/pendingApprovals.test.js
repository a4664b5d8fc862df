import {
  buildAcceptedApprovalFields,
  buildLinkApproval,
} from '@smetka/domain/agreedEstimate';
import {buildOrderGroup} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {selectPendingApprovalRows} from '../../src/redux/selectors/documentSelectors.js';
import {buildState} from '../buildState.js';

const group = buildOrderGroup();
const approval = buildLinkApproval(group, {
  approvedAt: '2027-01-18T09:00:00.000Z',
  date: '2027-01-18',
  approvedBy: 'Anna',
});

test.each([
  ['a new answer', {}, {}, 1],
  [
    'an accepted answer',
    buildAcceptedApprovalFields(approval, {agreed_estimate: null}),
    {},
    0,
  ],
  ['a revoked link', {}, {revoked: true}, 0],
  ['a cancelled order', {status: 'cancelled'}, {}, 0],
  ['an archived order', {status: 'completed', archived: true}, {}, 0],
])(
  'pending approvals with %s',
  (_name, orderFields, linkFields, expectedCount) => {
    const state = buildState({
      orders: [{...group.order, ...orderFields}],
      share_links: [
        {
          id: crypto.randomUUID(),
          order_id: group.order.id,
          revoked: false,
          approval,
          ...linkFields,
        },
      ],
    });

    expect(selectPendingApprovalRows(state)).toHaveLength(expectedCount);
  },
);
