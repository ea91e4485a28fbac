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
    pins: (id) => ['channels', 'pins', id],
  },
  clients: {
    all: ['clients'],
    list: ['clients', 'list'],
    suggestions: ['clients', 'list', 'suggestions'],
    measurementDefaults: ['clients', 'list', 'measurementDefaults'],
    detail: (id) => ['clients', 'detail', id],
    history: (id) => ['clients', 'history', id],
  },
  contactLinks: { all: ['contactLinks'], detail: (contact) => ['contactLinks', contact] },
  courses: {
    all: ['courses'],
    list: ['courses', 'list'],
    course: (id) => ['courses', 'course', id],
    lesson: (id) => ['courses', 'lesson', id],
  },
  currencySample: ['products', 'currencySample'],
  devicePermission: ['devicePermission'],
  expense: (id) => ['expense', id],
  formSource: (refreshId) => ['formSource', refreshId],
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
  money: {
    all: ['money'],
    report: (params) => ['money', 'report', params],
    entries: ['money', 'entries'],
    products: (params) => ['money', 'products', params],
    quickSale: (query) => ['money', 'quickSale', query],
  },
  news: { all: ['news'], list: ['news', 'list'], detail: (id) => ['news', 'detail', id] },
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
    picker: ['products', 'list', 'picker'],
    marginAlert: ['products', 'list', 'marginAlert'],
    ratePreview: (params) => ['products', 'ratePreview', params],
    detail: (id) => ['products', 'detail', id],
    movements: (id) => ['products', 'movements', id],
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
    demand: (id) => ['supplies', 'demand', id],
    movements: (id) => ['supplies', 'movements', id],
    purchases: (id) => ['supplies', 'purchases', id],
    shoppingList: ['supplies', 'shoppingList'],
  },
  timelines: { all: ['timelines'], detail: (channelId) => ['timelines', channelId] },
};

const { atelier, blocks, catalog, channels, clients, courses, home, members } = queryKeys;
const { messages, notifications, orders, plans, products, quotes, reports } = queryKeys;
const { money, showcase, supplies, timelines } = queryKeys;

/** For each module, the prefixes of the queries that are erased when the plan loses it. */
export const MODULE_KEYS = {
  pricing: [supplies.all, products.all, queryKeys.pricingDefaults, ['import']],
  quotes: [quotes.all],
  orders: [orders.all, money.all, ['expense']],
  community: [
    blocks,
    catalog.all,
    channels.all,
    members.all,
    messages.all,
    reports.all,
    timelines.all,
  ],
  academy: [courses.all],
  network: [showcase.all],
};

/** The prefixes of the queries that combine the data of several modules. */
export const CROSS_MODULE_KEYS = [clients.all, queryKeys.contactLinks.all, home, notifications];

/** The prefixes of the queries that are never stored on the device. */
export const MEMORY_ONLY_KEYS = [
  // Editors copy these values into a record, where no `version` would detect an outdated one.
  atelier,
  clients.suggestions,
  queryKeys.pricingDefaults,
  products.picker,
  ['money', 'quickSale'],
  // These hold other members' details or messages, which no sync would update.
  ['channels', 'detail'],
  ['channels', 'pins'],
  members.all,
  reports.all,
  // These describe the device or unsaved input.
  queryKeys.devicePermission,
  ['import'],
  ['products', 'ratePreview'],
];

/** For each kind of write, the prefixes of the queries whose data it can change. */
export const INVALIDATED_KEYS = {
  atelier: [showcase.all],
  block: [blocks],
  currency: [money.all, products.all, supplies.all, queryKeys.pricingDefaults],
  client: [clients.list],
  // A deletion or a merge.
  clientRemoval: [clients.list, orders.all, quotes.all],
  expense: [money.all, home],
  favourite: [catalog.all],
  lessonProgress: [courses.all, home],
  messageRemoval: [messages.all, reports.all],
  moderation: [members.all, reports.all],
  notification: [notifications, home],
  order: [orders.list, supplies.all, products.all, clients.all, money.all, home],
  orderLink: [quotes.all],
  plan: [clients.all, home, plans],
  pricingDefaults: [products.all, supplies.all, showcase.all, orders.workload, money.all, home],
  postReceipt: [queryKeys.news.list, notifications, home],
  product: [queryKeys.pricingDefaults, products.all, supplies.all, showcase.all, money.all, home],
  // The display name, the language, the currency and the time zone.
  profile: [
    atelier,
    clients.all,
    queryKeys.contactLinks.all,
    queryKeys.regions,
    home,
    members.all,
    messages.all,
    money.all,
    queryKeys.news.all,
    notifications,
    orders.all,
    quotes.all,
    showcase.all,
  ],
  purchase: [supplies.all, products.all, money.all, home],
  quote: [quotes.list, clients.all, home],
  quoteAcceptance: [quotes.all, orders.list, supplies.all, clients.all, money.all, home],
  quoteDeletion: [quotes.list, clients.all, showcase.all, home],
  quoteLink: [orders.all],
  quoteRequest: [showcase.all, notifications, home],
  quoteRequestConversion: [showcase.all, quotes.list, clients.all, notifications, home],
  quoteRequestDeletion: [showcase.details, showcase.requests, notifications, home],
  report: [reports.all],
  savedMessage: [messages.all],
  stock: [supplies.all, products.all, ['money', 'quickSale'], home],
  supply: [supplies.all, products.all, money.all, home],
  // The showcase editor and the back office, which open in the web view.
  webPage: [
    atelier,
    catalog.all,
    channels.all,
    courses.all,
    home,
    members.all,
    queryKeys.news.all,
    plans,
    reports.all,
    showcase.all,
  ],
};
