import { expect } from 'vitest';
import { serveOnLoopback } from './loopback.ts';
import { waitUntil } from './waitUntil.ts';

export function replyWithPrice(pricePerPlayer) {
  return (response, { date }) =>
    response.end(
      JSON.stringify([{ startsAt: `${date}T10:00`, holes: 18, spotsOpen: 4, pricePerPlayer }]),
    );
}

export function replyWithStatus(status, headers = {}) {
  return (response) => response.writeHead(status, headers).end();
}

/** A tee time provider in the `feed` format. Tests replace `reply` to change its behaviour. */
export async function startFeed() {
  const heldReplies = [];
  const feed = {
    url: '',
    calls: [],
    reply: replyWithPrice(50),
    getCalledCourseIds: () => feed.calls.map((call) => call.courseId),
    waitForCalls: (count) => waitUntil(() => expect(feed.calls).toHaveLength(count)),
    /** Leaves calls unanswered until `release`. */
    hold() {
      feed.reply = (...replyArguments) => heldReplies.push(replyArguments);
    },
    release(reply = replyWithPrice(50)) {
      feed.reply = reply;
      for (const replyArguments of heldReplies.splice(0)) reply(...replyArguments);
    },
  };
  feed.url = await serveOnLoopback((request, response) => {
    const [, courseId, date] = request.url.split('/');
    feed.calls.push({ courseId, date });
    feed.reply(response, { courseId, date });
  });
  return feed;
}
