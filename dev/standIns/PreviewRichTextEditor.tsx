import { editorHtml } from '@10play/tentap-editor';
import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { NOTES_BRIDGES } from '../../src/platform/native/notesBridges';
import type { RichTextEditorProps } from '../../src/platform/RichTextEditor';

/** Returns the preview's `@font-face` rules, which stand in for the system font. */
function getFontRules(): string {
  return Array.from(document.styleSheets)
    .flatMap(sheet => Array.from(sheet.cssRules))
    .filter(rule => rule instanceof CSSFontFaceRule)
    .map(rule => rule.cssText)
    .join('\n');
}

/** Returns tentap's page with the globals that its `RichText` component and the WebView would inject. */
function createPageHtml(): string {
  const configsByName = Object.fromEntries(
    NOTES_BRIDGES.map(({ name, config, extendConfig }) => [
      name,
      { optionsConfig: config, extendConfig },
    ]),
  );
  const globals = {
    bridgeExtensionConfigMap: JSON.stringify(configsByName),
    whiteListBridgeExtensions: Object.keys(configsByName),
    editable: true,
    disableColorHighlight: true,
    contentInjected: true,
  };
  const head = `<head><style>${getFontRules()}</style><script>
    Object.assign(window, ${JSON.stringify(globals)});
    window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, parent.origin) };
  </script>`;
  return editorHtml.replace('<head>', () => head);
}

/** Hosts the real editor page in an iframe instead of a WebView. */
export function PreviewRichTextEditor({ ref, onMessage }: RichTextEditorProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const pageHtml = useMemo(createPageHtml, []);

  useImperativeHandle(ref, () => ({
    runScript(script) {
      const page = frameRef.current?.contentDocument;
      const element = page?.createElement('script');
      if (element) {
        element.text = script;
        page?.head.append(element);
        element.remove();
      }
    },
    requestFocus: () => frameRef.current?.focus(),
  }));

  useEffect(() => {
    const forwardMessage = ({ source, data }: MessageEvent<string>) => {
      if (source === frameRef.current?.contentWindow) {
        onMessage(data);
      }
    };
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title="Notes editor"
      srcDoc={pageHtml}
      style={FRAME_STYLE}
    />
  );
}

// A frame is transparent only when its color scheme equals that of its page.
const FRAME_STYLE = {
  width: '100%',
  height: '100%',
  border: 0,
  colorScheme: 'light',
};
