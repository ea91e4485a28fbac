/** The steps from an empty atelier to a sent quote, limited to the modules in the plan. */
export function listFirstSteps({ pricing, quotes }) {
  return [
    pricing && { name: 'supply', href: '/supplies/new', isDone: pricing.supplyCount > 0 },
    pricing && { name: 'product', href: '/products/new', isDone: pricing.productCount > 0 },
    quotes && { name: 'quote', href: '/quotes/new', isDone: quotes.hasSentQuote },
  ].filter(Boolean);
}

/** A member who has done the last step knows the way, even if they skipped an earlier one. */
export function isStarting(home) {
  const steps = listFirstSteps(home);
  return steps.length > 0 && !steps[steps.length - 1].isDone;
}
