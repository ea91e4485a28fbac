/** Every query key. An `all` key is the prefix of its siblings. */
export const queryKeys = {
  atelier: ['atelier'],
  blocks: ['blocks'],
  catalog: {
    all: ['catalog'],
    list: ['catalog', 'list'],
    categories: ['catalog', 'categories'],
    item: (id) => ['catalog', 'item', id],
  },
  channels: {
    all: ['channels'],
    list: ['channels', 'list'],
    detail: (id) => ['channels', 'detail', id],
  },
  clients: ['clients'],
  contactLinks: { all: ['contactLinks'], detail: (contact) => ['contactLinks', contact] },
  courses: {
    all: ['courses'],
    list: ['courses', 'list'],
    course: (id) => ['courses', 'course', id],
    lesson: (id) => ['courses', 'lesson', id],
  },
  devicePermission: ['devicePermission'],
  home: ['home'],
  import: {
    layout: (uri, mapping) => ['import', 'layout', uri, mapping],
    preview: (uri, mapping) => ['import', 'preview', uri, mapping],
  },
  members: {
    all: ['members'],
    search: ['members', 'search'],
    card: (id) => ['members', 'card', id],
  },
  messages: { all: ['messages'], search: ['messages', 'search'], saved: ['messages', 'saved'] },
  notificationPreferences: ['notificationPreferences'],
  notifications: ['notifications'],
  orders: {
    all: ['orders'],
    list: ['orders', 'list'],
    counts: (params) => ['orders', 'list', 'counts', params],
    workload: ['orders', 'list', 'workload'],
    detail: (id) => ['orders', 'detail', id],
  },
  plans: ['plans'],
  pricingDefaults: ['pricingDefaults'],
  products: {
    all: ['products'],
    list: ['products', 'list'],
    marginAlert: ['products', 'list', 'marginAlert'],
    detail: (id) => ['products', 'detail', id],
  },
  quotes: {
    all: ['quotes'],
    list: ['quotes', 'list'],
    counts: (params) => ['quotes', 'list', 'counts', params],
    detail: (id) => ['quotes', 'detail', id],
  },
  regions: ['regions'],
  reports: { all: ['reports'], open: ['reports', 'open'], log: ['reports', 'log'] },
  showcase: {
    all: ['showcase'],
    details: ['showcase', 'details'],
    requests: ['showcase', 'requests'],
    report: (days) => ['showcase', 'report', days],
    request: (id) => ['showcase', 'request', id],
  },
  supplies: {
    all: ['supplies'],
    list: ['supplies', 'list'],
    categories: ['supplies', 'categories'],
    detail: (id) => ['supplies', 'detail', id],
    usage: (id) => ['supplies', 'usage', id],
  },
};

const { atelier, blocks, catalog, channels, clients, courses, home, members } = queryKeys;
const { messages, notifications, orders, plans, products, quotes, reports } = queryKeys;
const { showcase, supplies } = queryKeys;

/** For each kind of write, the prefixes of the queries whose data it can change. */
export const INVALIDATED_KEYS = {
  atelier: [showcase.all],
  block: [blocks],
  favourite: [catalog.all],
  lessonProgress: [courses.all],
  messageRemoval: [messages.all, reports.all],
  moderation: [members.all, reports.all],
  notification: [notifications, home],
  order: [orders.list, clients, home],
  orderLink: [quotes.all],
  plan: [home, plans],
  product: [products.all, supplies.all, showcase.all, home],
  // The display name, the language, the currency and the time zone.
  profile: [
    atelier,
    queryKeys.contactLinks.all,
    home,
    members.all,
    messages.all,
    notifications,
    orders.all,
    quotes.all,
    showcase.all,
  ],
  quote: [quotes.list, clients, home],
  quoteAcceptance: [quotes.all, orders.list, home],
  quoteDeletion: [quotes.list, clients, showcase.all, home],
  quoteRequest: [showcase.all, notifications, home],
  quoteRequestConversion: [showcase.all, quotes.list, notifications, home],
  quoteRequestDeletion: [showcase.details, showcase.requests, notifications, home],
  report: [reports.all],
  savedMessage: [messages.all],
  supply: [supplies.all, products.all, home],
  // The showcase editor and the back office, which open in the web view.
  webPage: [
    atelier,
    catalog.all,
    channels.all,
    courses.all,
    home,
    members.all,
    plans,
    reports.all,
    showcase.all,
  ],
};
