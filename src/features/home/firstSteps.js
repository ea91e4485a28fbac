/** The onboarding steps, limited to the modules in the plan. */
export function listFirstSteps({ pricing, quotes }) {
  return [
    pricing && { name: 'hour', href: '/products/hourly-rate', isDone: pricing.hasHourlyRate },
    pricing && { name: 'supply', href: '/supplies/new', isDone: pricing.supplyCount > 0 },
    pricing && { name: 'product', href: '/products/new', isDone: pricing.productCount > 0 },
    quotes && { name: 'quote', href: '/quotes/new', isDone: quotes.hasSentQuote },
  ].filter(Boolean);
}

/** Onboarding ends with its last step or with a sale, even if an earlier step was skipped. */
export function isStarting(home) {
  if (home.money?.hasSales) return false;
  const steps = listFirstSteps(home);
  return steps.length > 0 && !steps[steps.length - 1].isDone;
}

/** What Home's dark card offers until she has a sale. Absent if her plan has nothing to sell with. */
export function findNextStep(home) {
  if (home.money?.hasSales) return undefined;
  if (isStarting(home)) return listFirstSteps(home).find(({ isDone }) => !isDone);
  if (home.money) return { name: 'sale', href: '/orders/quick-sale' };
  return listFirstSteps(home).at(-1);
}
