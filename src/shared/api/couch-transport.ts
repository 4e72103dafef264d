import { z } from 'zod';
import { createCouchClient, type Credentials } from './couch-client';
import {
  Refusal,
  type PushResult,
  type SyncDocument,
  type SyncTransport,
} from './sync-transport';

const PAGE = 500;
const MEDIA_TIMEOUT_MS = 600_000;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

const rowsSchema = z.array(
  z.object({
    doc: z
      .object({
        _id: z.string(),
        _rev: z.string(),
        body: z.unknown().optional(),
      })
      .nullish(),
  })
);
const changesSchema = z.object({ results: rowsSchema, last_seq: z.string() });
const savedSchema = z.array(
  z.object({
    id: z.string(),
    rev: z.string().optional(),
    error: z.string().optional(),
  })
);

const documentsIn = (rows: z.infer<typeof rowsSchema>): SyncDocument[] =>
  rows.flatMap(({ doc }) =>
    doc ? { id: doc._id, rev: doc._rev, body: doc.body } : []
  );

/** CouchDB turns away a whole batch for half an emoji. */
const wellFormed = (_key: string, value: unknown): unknown =>
  typeof value === 'string'
    ? value.replace(SURROGATES, (found) =>
        found.length === 2 ? found : '\uFFFD'
      )
    : value;

export function createCouchTransport(credentials: Credentials): SyncTransport {
  const request = createCouchClient(credentials);

  async function get(keys: string[]): Promise<SyncDocument[]> {
    const { data } = await request({
      method: 'post',
      url: '_all_docs?include_docs=true',
      data: { keys },
    });
    return documentsIn(rowsSchema.parse(data.rows));
  }

  async function push(documents: SyncDocument[]): Promise<PushResult> {
    const docs = documents.map(({ id, rev, body }) => ({
      _id: id,
      _rev: rev,
      body,
    }));
    const { status, data } = await request(
      {
        method: 'post',
        url: '_bulk_docs',
        headers: { 'Content-Type': 'application/json' },
        data: JSON.stringify({ docs }, wellFormed),
      },
      [400, 413]
    );
    const result: PushResult = { saved: new Map(), conflicts: [] };
    if (status < 300) {
      for (const { id, rev, error } of savedSchema.parse(data)) {
        if (error === 'conflict') result.conflicts.push(id);
        else if (rev && !error) result.saved.set(id, rev);
      }
    } else if (documents.length > 1) {
      // Halving finds the one bad record, or a size that a proxy allows.
      const middle = documents.length >> 1;
      for (const half of [
        documents.slice(0, middle),
        documents.slice(middle),
      ]) {
        const { saved, conflicts } = await push(half);
        saved.forEach((rev, id) => result.saved.set(id, rev));
        result.conflicts.push(...conflicts);
      }
    }
    return result;
  }

  return {
    get,
    push,

    async pull(cursor) {
      const { data } = await request({
        url: '_changes',
        params: { include_docs: true, limit: PAGE, since: cursor ?? 0 },
      });
      const { results, last_seq } = changesSchema.parse(data);
      return {
        documents: documentsIn(results),
        cursor: last_seq,
        more: results.length === PAGE,
      };
    },

    async readMark(deviceId) {
      const { status, data } = await request(
        { url: `_local/${deviceId}` },
        [400, 404]
      );
      if (status === 404 && data?.reason === 'missing') return 0;
      if (typeof data?.mark !== 'number') throw new Refusal('database');
      return data.mark;
    },

    async writeMark(deviceId, mark) {
      await request({
        method: 'put',
        url: `_local/${deviceId}`,
        data: { mark },
      });
    },

    async putMedia(id, bytes) {
      const { status } = await request(
        {
          method: 'put',
          url: `media%3A${id}/blob`,
          headers: { 'Content-Type': 'application/octet-stream' },
          data: new Uint8Array(bytes).buffer,
          timeout: MEDIA_TIMEOUT_MS,
        },
        // A conflict means it is there: a broken upload leaves nothing.
        [409, 413]
      );
      return status === 413 ? 'failed' : 'synced';
    },

    async getMedia(id) {
      const { status, data } = await request(
        {
          url: `media%3A${id}/blob`,
          responseType: 'arraybuffer',
          timeout: MEDIA_TIMEOUT_MS,
        },
        [404]
      );
      return status === 404 ? null : new Uint8Array(data);
    },

    async deleteMedia(id) {
      const [found] = await get([`media:${id}`]);
      if (!found) return;
      await request(
        { method: 'delete', url: `media%3A${id}`, params: { rev: found.rev } },
        [404, 409]
      );
    },
  };
}
