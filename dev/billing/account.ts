import { sql } from 'drizzle-orm';
import { FREE_ENTITLEMENT, type Entitlement } from '@/core/premium/entitlement';
import type { ProductId } from '@/core/premium/product';
import type { Platform } from '@/server/platform/platform';

export interface Account {
  ownsLifetime: boolean;
  subscription: Entitlement;
  hadTrial: boolean;
  pending: ProductId | null;
}

export const NEW_ACCOUNT: Account = {
  ownsLifetime: false,
  subscription: FREE_ENTITLEMENT,
  hadTrial: false,
  pending: null,
};

/** The stand-in store's one account, in a table of its own that no migration knows of. */
export function openAccount(db: Platform['db']) {
  let tableMade: Promise<unknown> | undefined;

  async function read(): Promise<Account> {
    await (tableMade ??= db
      .execute(sql`create table if not exists stand_in_store (id int primary key, account jsonb not null)`)
      .execute());
    const { rows } = await db.execute<{ account: Account }>(sql`select account from stand_in_store`);
    return rows[0]?.account ?? NEW_ACCOUNT;
  }

  async function change(update: (account: Account) => Account): Promise<Account> {
    const account = update(await read());
    await db.execute(sql`
      insert into stand_in_store values (1, ${JSON.stringify(account)})
      on conflict (id) do update set account = excluded.account`);
    return account;
  }

  return { read, change };
}
