import {createFeedClient, type FeedClient} from '../src/feeds/feedClient';

export interface DevFeed {
  url: string;
  getDocument(): string | Promise<string>;
}

/** Answers the URLs of `devFeeds` in memory, and fetches every other URL. */
export function createDevFeedClient(devFeeds: readonly DevFeed[]): FeedClient {
  const httpClient = createFeedClient();
  return {
    async fetchFeed(url, acceptedMediaTypes) {
      const devFeed = devFeeds.find(feed => feed.url === url);
      return devFeed
        ? Buffer.from(await devFeed.getDocument())
        : httpClient.fetchFeed(url, acceptedMediaTypes);
    },
  };
}
