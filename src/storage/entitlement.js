/** Caches one Entitlement of src/billing/entitlement.js in a single row. */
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
            inactiveReason: row.inactive_reason,
            clockOffsetMs: row.clock_offset_ms,
          }
        );
      }),

    save: ({
      active,
      productId,
      expiresAt,
      checkedAt,
      inactiveReason = null,
      clockOffsetMs = 0,
    }) =>
      database.write(async connection => {
        await connection.runAsync(
          `REPLACE INTO entitlement
           (id, active, product_id, expires_at, checked_at, inactive_reason, clock_offset_ms)
           VALUES (1, ?, ?, ?, ?, ?, ?)`,
          [
            active,
            productId,
            expiresAt,
            checkedAt,
            inactiveReason,
            clockOffsetMs,
          ],
        );
      }),
  };
}
