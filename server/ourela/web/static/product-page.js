const gallery = document.querySelector('.product-photos');
const thumbnails = document.querySelectorAll('.product-thumbnails button');
const shareButton = document.querySelector('[data-share-url]');

thumbnails.forEach((thumbnail, index) => {
  thumbnail.addEventListener('click', () => gallery.scrollTo(index * gallery.clientWidth, 0));
});

gallery?.addEventListener('scroll', () => {
  const currentIndex = Math.round(gallery.scrollLeft / gallery.clientWidth);
  thumbnails.forEach((thumbnail, index) => {
    thumbnail.setAttribute('aria-current', index === currentIndex);
  });
});

if (shareButton && navigator.share) {
  shareButton.hidden = false;
  shareButton.addEventListener('click', () => {
    // The promise rejects when the visitor closes the share sheet.
    navigator.share({ title: document.title, url: shareButton.dataset.shareUrl }).catch(() => {});
  });
}
