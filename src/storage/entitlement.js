/** Caches the store's last answer in a single row. */
export function createEntitlementRepository(database) {
  return {
    get: () =>
      database.read(async connection => {
        const row = await connection.getFirstAsync('SELECT * FROM entitlement');
        return (
          row && {
            active: Boolean(row.active),
            productId: row.product_id,
            expiresAt: row.expires_at,
            checkedAt: row.checked_at,
          }
        );
      }),

    save: ({active, productId, expiresAt, checkedAt}) =>
      database.write(async connection => {
        await connection.runAsync(
          `REPLACE INTO entitlement (id, active, product_id, expires_at, checked_at)
           VALUES (1, ?, ?, ?, ?)`,
          [active, productId, expiresAt, checkedAt],
        );
      }),
  };
}
