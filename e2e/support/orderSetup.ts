export function payAtDesk({ club, manager }, orderId, amountTetri, method = 'cash') {
  return manager.callApi('POST /clubs/:clubId/orders/:orderId/desk-payments', {
    params: { clubId: club.id, orderId },
    body: { amountTetri, method },
  });
}

export function enableLateFees({ club, manager }) {
  return manager.callApi('PATCH /clubs/:clubId/settings', {
    params: { clubId: club.id },
    body: { chargesLateCancellations: true },
  });
}
