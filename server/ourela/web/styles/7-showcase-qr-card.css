/* One page of A4 or Letter. The dashed border is the line to cut along. */

.qr-sheet {
  background: var(--surface);
}
.qr-card {
  max-width: 140mm;
  margin: 0 auto;
  padding: 12mm 10mm;
  border: 2px dashed var(--accent);
  border-radius: 28px;
  text-align: center;
  text-rendering: geometricPrecision;
  break-inside: avoid;
}
.qr-card-logo {
  width: 24mm;
  height: 24mm;
  margin-bottom: 4mm;
  border-radius: 50%;
  object-fit: cover;
}
.qr-card-code {
  display: block;
  width: 90mm;
  max-width: 100%;
  margin: 4mm auto 2mm;
}
.qr-card .secondary {
  margin-top: 2mm;
}
