/* What an order's summary and receipt add to `5-quote-document.css`. */

.order-rows {
  padding: 0;
  list-style: none;
}
.order-rows li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 6px 0;
  border-bottom: 1px solid var(--muted);
  break-inside: avoid;
}
.order-rows li > div {
  display: flex;
  flex: 1;
  align-items: baseline;
  gap: 12px;
}
.order-row-title,
.order-row-figure {
  font-weight: 600;
}
.order-row-figure {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.order-payment {
  display: flex;
  flex-direction: column;
  gap: 10px;
  break-inside: avoid;
}
.order-qr {
  flex: none;
  width: 140px;
  height: 140px;
}
.order-pix-code {
  word-break: break-all;
  user-select: all;
  -webkit-user-select: all;
}

.order-receipt {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin: 28px -14px 0;
  padding: 18px 14px;
  border-radius: 16px;
  background: var(--success-soft);
}
.order-disclaimer {
  break-before: avoid;
  margin-top: 22px;
}
