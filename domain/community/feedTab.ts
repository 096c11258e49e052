export const POST_CATEGORIES = ['cars', 'tips', 'moto', 'travel', 'food'] as const;
export type PostCategory = (typeof POST_CATEGORIES)[number];

export const FEED_TABS = [...POST_CATEGORIES, 'works'] as const;
export type FeedTab = (typeof FEED_TABS)[number];
