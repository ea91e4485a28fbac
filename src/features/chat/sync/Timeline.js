import { createStore } from 'zustand';

import { mergeMessages } from './mergeMessages';

const CATCH_UP_PAGE_SIZE = 100;
// Past this many missed revisions, loading the latest page is quicker than catching up.
const MAX_CATCH_UP_REVISIONS = 2000;

const SNAPSHOT_MESSAGE_COUNT = 100;

const INITIAL_STATE = {
  /** A contiguous range of the channel's messages, oldest first. Null until the first load. */
  messages: null,
  hasOlder: false,
  hasNewer: false,
  /** The cursor: every change up to this revision is in `messages`. */
  revision: 0,
  /** The scroll target: a sequence, or the end for null. */
  anchor: { sequence: null, isHighlighted: false },
  /** Counts the times that `messages` was replaced by another range. */
  generation: 0,
  error: null,
};

/** The loaded part of one channel's history, kept complete across gaps and reconnections. */
export class Timeline {
  #fetchPage;
  #queue = Promise.resolve();
  #failedTask = null;
  #highestSeenRevision = 0;
  #isStale = false;

  /**
   * `fetchPage(params)` resolves to a MessagePage of the channel.
   * `snapshot`, from `createSnapshot`, is shown at once and brought up to date by the next sync.
   */
  constructor(fetchPage, snapshot) {
    this.#fetchPage = fetchPage;
    this.#highestSeenRevision = snapshot?.revision ?? 0;
    this.#isStale = Boolean(snapshot);
    this.store = createStore(() => ({ ...INITIAL_STATE, ...snapshot }));
  }

  get state() {
    return this.store.getState();
  }

  /** The end of the loaded range, with its revision. */
  createSnapshot() {
    const { messages, hasOlder, hasNewer, revision } = this.state;
    return {
      messages: messages.slice(-SNAPSHOT_MESSAGE_COUNT),
      hasOlder: hasOlder || messages.length > SNAPSHOT_MESSAGE_COUNT,
      hasNewer,
      revision,
    };
  }

  /** Move to `sequence`, or to the latest message for null, loading it if necessary. */
  open(sequence = null, isHighlighted = false) {
    const anchor = { sequence, isHighlighted };
    if (!this.#isLoaded(sequence)) return this.#enqueue(() => this.#loadAnchor(anchor));
    this.store.setState({ anchor });
    this.syncMissedMessages();
    return Promise.resolve();
  }

  /** Whether `open(sequence)` would leave the loaded range and the scroll target as they are. */
  isOpenAt(sequence = null) {
    const { anchor } = this.state;
    return this.#isLoaded(sequence) && anchor.sequence === sequence && !anchor.isHighlighted;
  }

  /** Load the latest page again, after a change that revisions do not describe. */
  reload() {
    return this.#enqueue(() => this.#replaceMessages(INITIAL_STATE.anchor));
  }

  loadOlder() {
    return this.#loadAdjacentPage('hasOlder', 'before', 0);
  }

  loadNewer() {
    return this.#loadAdjacentPage('hasNewer', 'since', -1);
  }

  /** Apply a live change. It shows at once, but moves the cursor only if nothing was missed. */
  receive(message) {
    this.#highestSeenRevision = Math.max(this.#highestSeenRevision, message.revision);
    const { messages, revision } = this.state;
    if (!messages || message.revision <= revision) return;
    const isNext = message.revision === revision + 1;
    this.#applyChanges([message], isNext ? message.revision : revision);
    if (!isNext) this.syncMissedMessages();
  }

  /** Apply a `message.reacted` frame. It holds one change, so after a gap the server is asked. */
  receiveReaction({ messageId, revision, memberId, reaction }) {
    this.#highestSeenRevision = Math.max(this.#highestSeenRevision, revision);
    const { messages, revision: cursor } = this.state;
    if (!messages || revision <= cursor) return;
    if (revision > cursor + 1) {
      this.syncMissedMessages();
      return;
    }
    const changes = messages
      .filter(({ id }) => id === messageId)
      .map((message) => {
        const reactions = { ...message.reactions, [memberId]: reaction };
        if (!reaction) delete reactions[memberId];
        return { ...message, revision, reactions };
      });
    this.#applyChanges(changes, revision);
  }

  /** Record that events may have been missed. The next sync asks the server. */
  markStale() {
    this.#isStale = true;
  }

  /** Catch up, or repeat the first load if that failed. */
  syncMissedMessages() {
    return this.state.messages ? this.#enqueue(() => {}) : this.retry();
  }

  retry() {
    return this.#enqueue(this.#failedTask ?? (() => {}));
  }

  /** Run one request at a time, and catch up after each. */
  #enqueue(task) {
    this.#queue = this.#queue.then(async () => {
      try {
        await task();
        await this.#fetchChanges();
        if (!this.state.messages) return;
        this.#failedTask = null;
        if (this.state.error) this.store.setState({ error: null });
      } catch (error) {
        this.#failedTask = task;
        this.markStale();
        this.store.setState({ error });
      }
    });
    return this.#queue;
  }

  #isLoaded(sequence) {
    const { messages, hasNewer } = this.state;
    if (!messages) return false;
    if (sequence === null) return !hasNewer;
    return this.#isInRange(sequence) && sequence <= messages.at(-1)?.sequence;
  }

  #isInRange(sequence) {
    const { messages, hasOlder, hasNewer } = this.state;
    return (
      (!hasOlder || sequence >= messages[0].sequence) &&
      (!hasNewer || sequence <= messages.at(-1).sequence)
    );
  }

  #applyChanges(changes, revision) {
    const messages = mergeMessages(this.state.messages, changes, (sequence) =>
      this.#isInRange(sequence),
    );
    this.store.setState({ messages, revision });
  }

  async #loadAnchor(anchor) {
    // An earlier request in the queue, such as a prefetch, may have loaded it.
    if (this.#isLoaded(anchor.sequence)) this.store.setState({ anchor });
    else await this.#replaceMessages(anchor);
  }

  async #replaceMessages(anchor) {
    this.#isStale = false;
    const isLatest = anchor.sequence === null;
    const [older, newer] = await Promise.all([
      this.#fetchPage(isLatest ? {} : { before: anchor.sequence + 1 }),
      isLatest ? null : this.#fetchPage({ since: anchor.sequence }),
    ]);
    const revisions = [older.revision, (newer ?? older).revision];
    this.#highestSeenRevision = Math.max(this.#highestSeenRevision, ...revisions);
    this.store.setState({
      messages: mergeMessages(older.items, newer?.items ?? []),
      hasOlder: older.nextCursor !== null,
      hasNewer: Boolean(newer?.nextCursor),
      revision: Math.min(...revisions),
      anchor,
      generation: this.state.generation + 1,
    });
  }

  #loadAdjacentPage(hasMoreKey, parameterName, edgeIndex) {
    const getEdgeSequence = () => this.state.messages?.at(edgeIndex)?.sequence;
    const sequence = getEdgeSequence();
    return this.#enqueue(async () => {
      if (!this.state[hasMoreKey] || sequence !== getEdgeSequence()) return;
      const page = await this.#fetchPage({ [parameterName]: sequence });
      this.store.setState({
        messages: mergeMessages(this.state.messages, page.items),
        [hasMoreKey]: page.nextCursor !== null,
        // Live changes to the page's messages were dropped while it was in transit.
        revision: Math.min(this.state.revision, page.revision),
      });
    });
  }

  async #fetchChanges() {
    while (
      this.state.messages &&
      (this.#isStale || this.state.revision < this.#highestSeenRevision)
    ) {
      this.#isStale = false;
      const after = this.state.revision;
      const expectedRevision = this.#highestSeenRevision;
      const page = await this.#fetchPage({ after, limit: CATCH_UP_PAGE_SIZE });
      // A database restored from a backup is behind the revisions that were already seen.
      const isBehind = page.revision < expectedRevision;
      this.#highestSeenRevision = isBehind ? 0 : Math.max(this.#highestSeenRevision, page.revision);
      if (isBehind || page.revision - after > MAX_CATCH_UP_REVISIONS) {
        await this.#replaceMessages(INITIAL_STATE.anchor);
      } else {
        const reachedRevision = Number(page.nextCursor ?? page.revision);
        this.#applyChanges(page.items, Math.max(this.state.revision, reachedRevision));
      }
    }
  }
}
