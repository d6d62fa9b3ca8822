import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const MIN_FITTED_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.5;

/** Returns `props` with the font size and line height that React Native would draw. */
function scaleTextProps(props, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  if (!allowFontScaling || !fontSize) return props;

  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const scaledStyle = {
    fontSize: fontSize * multiplier,
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
  return { ...props, style: [style, scaledStyle] };
}

/** Lowers the font size of `element` from `fontSize` until its text fits its width, if it has one. */
function fitFontSize(element, fontSize) {
  for (let size = fontSize; size >= MIN_FITTED_FONT_SIZE; size -= FONT_SIZE_STEP) {
    element.style.fontSize = `${size}px`;
    if (element.clientWidth === 0 || element.scrollWidth <= element.clientWidth) return;
  }
}

function wrapRenderFunction(component, fontScale) {
  const { render } = component;
  component.render = function ScaledText(props, forwardedRef) {
    const elementRef = useRef(null);
    const scaledProps = scaleTextProps(props, fontScale);
    useImperativeHandle(forwardedRef, () => elementRef.current, []);
    useLayoutEffect(() => {
      if (!props.adjustsFontSizeToFit) return;
      fitFontSize(elementRef.current, StyleSheet.flatten(scaledProps.style).fontSize);
    });
    return render(scaledProps, elementRef);
  };
}

/**
 * Emulates the phone's text size setting. react-native-web always reports `fontScale: 1`, and
 * ignores `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function emulateFontScale(fontScale) {
  function setWindowFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);
  wrapRenderFunction(Text, fontScale);
  wrapRenderFunction(TextInput, fontScale);
}
