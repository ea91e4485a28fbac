.figures .statistic {
  justify-content: flex-start;
}
.statistic .amount {
  font-size: 1.875rem;
  letter-spacing: -1px;
  line-height: 1.25;
}

.figures .weekly-chart {
  flex-basis: 13.75rem;
}
.weekly-chart svg {
  margin-top: 10px;
  fill: var(--accent-soft);
}
.weekly-chart rect:is(:last-child, :hover) {
  fill: var(--accent);
}
