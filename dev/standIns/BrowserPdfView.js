// Draws the pages of a PDF on canvases, because headless Chromium has no PDF viewer.
import {useEffect, useEffectEvent, useRef} from 'react';
import {ScrollView} from 'react-native';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

const RENDER_SCALE = 2;

async function renderPage(page) {
  const viewport = page.getViewport({scale: RENDER_SCALE});
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.width = '100%';
  canvas.dataset.testid = 'pdf-page';
  // The fallback content of a canvas is not displayed, and lets a test read the page.
  const {items} = await page.getTextContent();
  canvas.textContent = items
    .map(item => (item.hasEOL ? `${item.str}\n` : item.str))
    .join('');
  await page.render({canvas, viewport}).promise;
  return canvas;
}

async function renderPages(url) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const loadingTask = pdfjs.getDocument({url});
  try {
    const pdf = await loadingTask.promise;
    return await Promise.all(
      Array.from({length: pdf.numPages}, (_, index) =>
        pdf.getPage(index + 1).then(renderPage),
      ),
    );
  } finally {
    await loadingTask.destroy();
  }
}

const BrowserPdfView = ({uri, style, onError}) => {
  const containerRef = useRef(null);
  const handleError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri).then(
      pages => isCurrent && containerRef.current.replaceChildren(...pages),
      error => isCurrent && handleError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <ScrollView style={style} testID="pdf-view" tabIndex={0}>
      <div ref={containerRef} style={styles.pages} />
    </ScrollView>
  );
};

const styles = {pages: {display: 'grid', gap: 10}};

export default BrowserPdfView;
