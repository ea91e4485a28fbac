.product-layout {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
}
.product-photos {
  display: flex;
  overflow-x: auto;
  border-radius: 24px;
  background: var(--muted);
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
.product-photos > div {
  position: relative;
  flex: 0 0 100%;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}
/* The first photo sets the height, and no photo is cropped. */
.product-photos img {
  display: block;
  width: 100%;
  height: auto;
  min-height: 150px;
  max-height: 540px;
  object-fit: contain;
}
.product-photos > div + div img {
  position: absolute;
  height: 100%;
}
.product-gallery .showcase-photo {
  margin: 0;
  aspect-ratio: 3 / 2;
  border-radius: 24px;
}
.product-gallery .showcase-photo .icon {
  width: 38px;
  height: 38px;
}
.product-thumbnails {
  display: flex;
  gap: 4px;
  margin-top: 6px;
}
.product-thumbnails button {
  flex: 0 1 64px;
  min-width: 0;
  padding: 2px;
  border: 2px solid transparent;
  border-radius: 18px;
  background: none;
  cursor: pointer;
}
.product-thumbnails [aria-current='true'] {
  border-color: var(--foreground);
}
.product-thumbnails img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 14px;
}
.product-details {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
}
.product-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 12px;
}
.product-layout .showcase-actions {
  flex-wrap: nowrap;
  align-items: center;
}
.product-layout .showcase-actions .icon-button {
  flex: 0 0 52px;
}

/* The actions stay at the bottom of a phone's screen, and the operator's footer lies above them. */
@media (max-width: 39.99em) {
  .product-layout {
    display: contents;
  }
  .product-layout .fixed-actions {
    order: 1;
  }
}

@media (min-width: 40em) {
  .product-layout {
    display: grid;
    grid-template: auto 1fr / minmax(0, 11fr) minmax(0, 10fr);
    align-items: start;
    gap: 20px 32px;
  }
  .product-gallery {
    grid-row: span 2;
  }
  .product-details {
    flex: none;
    padding-top: 12px;
  }
  .product-layout .fixed-actions {
    position: static;
    margin: 0;
    padding: 0;
    border: 0;
  }
}
