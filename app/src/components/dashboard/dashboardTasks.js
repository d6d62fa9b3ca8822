function getRentTabRoute(spaceId) {
  return ['Space', { spaceId, screen: 'Rent' }];
}

function describeReceipts({ spaceId, name }, receiptsToReview, { t }) {
  const receipts = receiptsToReview.filter((receipt) => receipt.spaceId === spaceId);
  if (receipts.length === 0) return [];
  return {
    key: `receipts:${spaceId}`,
    icon: 'file-check-outline',
    tone: 'info',
    title: t('home.attention.receiptsToReview', { count: receipts.length }),
    subtitle: name,
    route:
      receipts.length === 1
        ? ['ChargeDetail', { spaceId, chargeId: receipts[0].chargeId }]
        : getRentTabRoute(spaceId),
  };
}

function describeLease(lease, properties, { t, formatters }) {
  const { spaceId, memberId, name } = lease;
  const date = formatters.formatDate(lease.endDate);
  const hasEnded = lease.remainingDayCount < 0;
  const property = properties.find((candidate) => candidate.spaceId === spaceId);
  return {
    key: `lease:${memberId}`,
    icon: 'calendar-end-outline',
    tone: hasEnded ? 'danger' : 'warning',
    title: t(hasEnded ? 'dashboard.leaseEnded' : 'dashboard.leaseEnds', { name, date }),
    subtitle: [property.name, lease.room].filter(Boolean).join(' '),
    route: [hasEnded ? 'MoveOut' : 'TenantAccount', { spaceId, memberId }],
  };
}

function describeSetup({ spaceId, name, tenantCount, rentNotSetCount }, { t }) {
  const task = { key: `setup:${spaceId}`, subtitle: name };
  if (tenantCount === 0) {
    return {
      ...task,
      icon: 'account-plus-outline',
      tone: 'success',
      title: t('addTenant.title'),
      route: ['AddTenant', { spaceId }],
    };
  }
  if (rentNotSetCount === 0) return [];
  return {
    ...task,
    icon: 'account-cash-outline',
    tone: 'warning',
    title: t('dashboard.rentNotSet', { count: rentNotSetCount }),
    route: getRentTabRoute(spaceId),
  };
}

/**
 * Returns `{ key, icon, tone, title, subtitle, route }` for the receipts to review, the leases that
 * end soon and the properties that cannot charge everyone yet. `context` is `{ t, formatters }`.
 */
export function listDashboardTasks({ properties, receiptsToReview, endingLeases }, context) {
  return [
    ...properties.flatMap((property) => describeReceipts(property, receiptsToReview, context)),
    ...endingLeases.map((lease) => describeLease(lease, properties, context)),
    ...properties.flatMap((property) => describeSetup(property, context)),
  ];
}
