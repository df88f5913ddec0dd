import { ignoreStorageError } from '@journal/core/storage/database.ts';
import { useEffect, useRef, useState } from 'react';
import { useCore, useStore } from '../core-context';

/**
 * Runs a memoised query, and again whenever the archive changes. Undefined until the first answer; after
 * that the last answer stays until the next, so that nothing flickers.
 */
export function useArchiveQuery<Answer>(query: () => Promise<Answer>): Answer | undefined {
  const revision = useStore(useCore().archive.revision);
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => {
    let wanted = true;
    query().then((latest) => wanted && setAnswer(latest), ignoreStorageError);
    return () => void (wanted = false);
  }, [query, revision]);
  return answer;
}

export type PageQuery<Row> = (page: { after?: Row; limit: number }) => Promise<Row[]>;

interface Pages<Row> {
  query: PageQuery<Row>;
  rows: Row[];
  ended: boolean;
}

/** A list that grows a page at a time. A change to the archive reads again as many rows as were showing. */
export function useArchivePages<Row>(
  query: PageQuery<Row>,
  pageSize: number,
): { rows: Row[] | undefined; isCurrent: boolean; more(): void } {
  const revision = useStore(useCore().archive.revision);
  const [pages, setPages] = useState<Pages<Row>>();
  const showing = useRef(pages);
  useEffect(() => void (showing.current = pages), [pages]);

  useEffect(() => {
    let wanted = true;
    const limit = Math.max(pageSize, showing.current?.query === query ? showing.current.rows.length : 0);
    query({ limit }).then(
      (rows) => wanted && setPages({ query, rows, ended: rows.length < limit }),
      ignoreStorageError,
    );
    return () => void (wanted = false);
  }, [query, pageSize, revision]);

  function more(): void {
    if (pages?.query !== query || pages.ended) return;
    query({ after: pages.rows.at(-1), limit: pageSize }).then((rows) => {
      const longer = { query, rows: [...pages.rows, ...rows], ended: rows.length < pageSize };
      setPages((latest) => (latest === pages ? longer : latest));
    }, ignoreStorageError);
  }

  return { rows: pages?.rows, isCurrent: pages?.query === query, more };
}
