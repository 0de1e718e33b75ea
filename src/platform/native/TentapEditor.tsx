import { RichText, useEditorBridge } from '@10play/tentap-editor';
import { useImperativeHandle, useReducer } from 'react';
import type { RichTextEditorProps } from '../RichTextEditor';
import { NOTES_BRIDGES } from './notesBridges';

const TRANSPARENT_THEME = { webview: { backgroundColor: 'transparent' } };

export function TentapEditor({ ref, onMessage }: RichTextEditorProps) {
  const editor = useEditorBridge({
    bridgeExtensions: NOTES_BRIDGES,
    disableColorHighlight: true,
    theme: TRANSPARENT_THEME,
  });

  // The system can end the WebView's process. A new page reports that it is ready, and gets the notes again.
  const [pageKey, replacePage] = useReducer((key: number) => key + 1, 0);

  useImperativeHandle(ref, () => ({
    // WKWebView reports an error unless the script ends with a serializable value.
    runScript: script => editor.injectJS(`${script}; true;`),
    requestFocus: () => editor.webviewRef.current?.requestFocus(),
  }));

  return (
    <RichText
      key={pageKey}
      editor={editor}
      onMessage={event => onMessage(event.nativeEvent.data)}
      exclusivelyUseCustomOnMessage={false}
      onContentProcessDidTerminate={replacePage}
      onRenderProcessGone={replacePage}
      nestedScrollEnabled
      // The page's style applies the system font scale, which Android would apply a second time.
      textZoom={100}
    />
  );
}
