/** The onboarding steps, limited to the modules in the plan. */
export function listFirstSteps({ pricing, quotes }) {
  return [
    pricing && { name: 'hour', href: '/products/hourly-rate', isDone: pricing.hasHourlyRate },
    pricing && { name: 'supply', href: '/supplies/new', isDone: pricing.supplyCount > 0 },
    pricing && { name: 'product', href: '/products/new', isDone: pricing.productCount > 0 },
    quotes && { name: 'quote', href: '/quotes/new', isDone: quotes.hasSentQuote },
  ].filter(Boolean);
}

/** Onboarding ends with its last step, even if an earlier one was skipped. */
export function isStarting(home) {
  const steps = listFirstSteps(home);
  return steps.length > 0 && !steps[steps.length - 1].isDone;
}
