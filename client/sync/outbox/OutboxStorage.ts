import { listKeys, type KeyValueStorage } from "@/services/keyValueStorage";
import type { OutboxItem } from "@/sync/outbox/items";

/** A change to `OutboxItem` needs a new version and a migration in `parseItem`. */
const FORMAT_VERSION = 1;
const KEY_PREFIX = "outbox:";

interface StoredItem {
  formatVersion: number;
  item: OutboxItem;
}

/** An unreadable item is skipped but stays in storage, so that it blocks no other and is not destroyed. */
function parseItem([key, json]: readonly [
  string,
  string | null,
]): OutboxItem[] {
  try {
    const { formatVersion, item } = JSON.parse(json ?? "") as StoredItem;
    if (formatVersion !== FORMAT_VERSION)
      throw new Error(`formatVersion=${formatVersion} is unknown`);
    return [item];
  } catch (error) {
    console.warn(`Failed to read the outbox item at key=${key}`, error);
    return [];
  }
}

/** The stored JSON of every user's items, in any format version. */
export async function readRawItems(
  storage: KeyValueStorage,
): Promise<string[]> {
  const pairs = await storage.multiGet(await listKeys(storage, KEY_PREFIX));
  return pairs.map(([, json]) => json ?? "");
}

/** One key per item: no write can damage another item, whichever process makes it. */
export class OutboxStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `${KEY_PREFIX}${userId}:`;
  }

  async loadItems(): Promise<OutboxItem[]> {
    const pairs = await this.storage.multiGet(
      await listKeys(this.storage, this.prefix),
    );
    return pairs
      .flatMap(parseItem)
      .sort((first, second) => first.sequence - second.sequence);
  }

  async saveItems(items: OutboxItem[]): Promise<void> {
    if (items.length === 0) return;
    await this.storage.multiSet(
      items.map((item) => {
        const storedItem: StoredItem = { formatVersion: FORMAT_VERSION, item };
        return [this.prefix + item.id, JSON.stringify(storedItem)];
      }),
    );
  }

  async removeItems(items: OutboxItem[]): Promise<void> {
    await this.storage.multiRemove(items.map(({ id }) => this.prefix + id));
  }
}
