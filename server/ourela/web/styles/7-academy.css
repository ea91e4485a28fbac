.lesson {
  max-width: 40rem;
  padding: 8px 20px 24px;
}
.lesson header p {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-top: 6px;
}
.lesson header .icon {
  width: 15px;
  height: 15px;
}
.lesson .prose img {
  display: block;
  margin: 0 auto;
}
.lesson .prose figure {
  border-radius: 16px;
  background: var(--surface);
  font-size: 0.9375rem;
}
.lesson .prose :is(th, td) {
  padding: 10px 14px;
}
.lesson .prose th {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}
.lesson .prose tbody tr:last-child td {
  border: 0;
}
.lesson .prose a[href^='/uploads/'] {
  display: inline-flex;
  align-items: center;
  gap: 12px;
  padding: 8px 18px 8px 8px;
  border-radius: 26px;
  background: var(--surface);
  color: inherit;
  line-height: 1.3;
  text-decoration: none;
}
.lesson .prose a[href^='/uploads/']::before {
  content: '↓';
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
}
.lesson .prose a:active {
  opacity: 0.7;
}
.lesson-end {
  width: 72px;
  margin: 12px auto 0;
  border: 0;
  border-top: 2px dashed var(--accent);
}

.ordered-row {
  display: flex;
  align-items: center;
  gap: 8px;
}
.ordered-row + .ordered-row {
  border-top: 1px solid var(--muted);
}
.ordered-row .row {
  flex: 1;
  min-width: 0;
}
.ordered-row .row > .icon {
  display: none;
}
.ordered-row form {
  display: flex;
  margin-right: -8px;
}
.ordered-row button {
  border: 0;
  cursor: pointer;
}
.ordered-row button:hover:enabled {
  background: var(--muted);
}
.ordered-row button:disabled {
  opacity: 0.25;
  cursor: default;
}
.form-video {
  width: 100%;
  border-radius: 24px;
  background: #000000;
}

@media (max-width: 47.5em) {
  .ordered-row .badge.success,
  .ordered-row span.thumbnail {
    display: none;
  }
}

@media (max-width: 17em) {
  .ordered-row form {
    flex-direction: column;
  }
}
