import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import {
  Amount,
  Button,
  CodeInput,
  Icon,
  ListRow,
  MonthSwitcher,
  Text,
  TextField,
} from '../../src/components/ui';
import { textVariants } from '../../src/config/theme';
import { renderComponent } from '../support/renderComponent';

describe('Text', () => {
  test.each([
    ['en', 'Poppins_400Regular'],
    ['ko', 'Pretendard_400Regular'],
    ['bn', 'NotoSansBengali_400Regular'],
    ['ur', 'NotoSansArabic_400Regular'],
  ])('uses the font of the language %s', async (language, fontFamily) => {
    await renderComponent(<Text>Mapo</Text>, { language });

    expect(screen.getByText('Mapo')).toHaveStyle({ fontFamily });
  });

  test.each([
    ['start', 'right'],
    ['end', 'left'],
    ['natural', 'left'],
  ])('aligns %s to the physical %s in Urdu', async (align, textAlign) => {
    await renderComponent(<Text align={align}>Mapo</Text>, { language: 'ur' });

    expect(screen.getByText('Mapo')).toHaveStyle({ direction: 'ltr', textAlign });
  });

  test.each([
    ['ur', 'Mapo House (2F)', 'ltr'],
    ['ur', 'Minjun نے ادا کیا', 'rtl'],
    ['en', 'Minjun paid for چائے', 'ltr'],
    ['en', 'کرایہ ادا ہو گیا', 'rtl'],
  ])('in %s writes %j in the direction %s', async (language, text, writingDirection) => {
    await renderComponent(<Text>{text}</Text>, { language });

    expect(screen.getByText(text, { exact: false })).toHaveStyle({ writingDirection });
  });

  test('marks an Urdu sentence that starts with a Latin name as right to left', async () => {
    await renderComponent(<Text>Minjun نے ادا کیا</Text>, { language: 'ur' });

    expect(screen.getByText(/^\u200fMinjun/)).toBeOnTheScreen();
  });

  test('sets a won amount inside a sentence in the numeric font', async () => {
    await renderComponent(<Text>You owe ₩12,000, Sita</Text>);

    expect(screen.getByText('₩12,000')).toHaveStyle({ fontFamily: 'Montserrat_500Medium' });
  });
});

describe('Amount', () => {
  test('shrinks its font to leave reservedWidth free', async () => {
    const props = { amountMinor: 3_000_000_000, currency: 'KRW', variant: 'display' };
    await renderComponent(<Amount {...props} reservedWidth={Dimensions.get('window').width / 2} />);

    const { fontSize } = StyleSheet.flatten(screen.getByText('₩3,000,000,000').props.style);

    expect(fontSize).toBeLessThan(textVariants.display.fontSize);
  });

  test('limits the font scale when a long amount already fills its width', async () => {
    await renderComponent(
      <Amount
        amountMinor={3_000_000_000}
        currency="KRW"
        variant="display"
        reservedWidth={Dimensions.get('window').width / 2}
      />,
    );

    expect(screen.getByText('₩3,000,000,000')).toHaveProp('maxFontSizeMultiplier', 1);
  });

  test('counts from its previous value to a new one', async () => {
    await renderComponent(<Amount isAnimated amountMinor={1000} currency="KRW" />);

    await screen.rerenderAsync(<Amount isAnimated amountMinor={9000} currency="KRW" />);

    const getAmounts = () => screen.getAllByText(/₩/, { includeHiddenElements: true });
    expect(getAmounts()).toHaveLength(2);
    await waitFor(() => expect(getAmounts()).toHaveLength(1));
  });

  test('exposes to a screen reader only the final value while it counts', async () => {
    await renderComponent(<Amount isAnimated amountMinor={1000} currency="KRW" />);

    await screen.rerenderAsync(<Amount isAnimated amountMinor={9000} currency="KRW" />);

    expect(screen.getByText(/₩/)).toHaveTextContent('₩9,000');
  });

  test('is written left to right in Urdu', async () => {
    await renderComponent(<Amount amountMinor={-15_000} currency="KRW" />, { language: 'ur' });

    expect(screen.getByText(/−₩15,000/)).toHaveStyle({ writingDirection: 'ltr' });
  });

  test('uses the font of the language for digits that Montserrat lacks', async () => {
    await renderComponent(<Amount amountMinor={500} currency="KRW" />, { language: 'bn' });

    expect(screen.getByText(/৫০০/)).toHaveStyle({ fontFamily: 'NotoSansBengali_600SemiBold' });
  });
});

describe('ListRow', () => {
  test('shows the month and day of its date before the title', async () => {
    await renderComponent(<ListRow title="Gas" date="2027-01-08" isDense onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveTextContent('Jan8Gas');
  });

  test('does not truncate a sentence that ends in its verb', async () => {
    await renderComponent(<ListRow title="민준님이 시타님에게 보냈어요" />, { language: 'ko' });

    expect(screen.getByText(/보냈어요/)).not.toHaveProp('numberOfLines');
  });
});

describe('Icon', () => {
  test.each([
    ['mirrors a directional icon', 'arrow-left', [{ scaleX: -1 }]],
    ['does not mirror another icon', 'check', undefined],
  ])('%s in Urdu', async (_title, name, expectedTransform) => {
    await renderComponent(<Icon name={name} />, { language: 'ur' });

    const glyph = screen.getByText(String.fromCodePoint(glyphMap[name]), {
      includeHiddenElements: true,
    });

    expect(StyleSheet.flatten(glyph.props.style).transform).toEqual(expectedTransform);
  });
});

describe('Button', () => {
  test('ignores a second press while the first is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await renderComponent(<Button label="Save" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is busy until the promise of onPress resolves', async () => {
    await renderComponent(<Button label="Save" onPress={async () => {}} />);

    fireEvent.press(screen.getByRole('button'));

    expect(screen.getByRole('button')).toBeBusy();
    await waitFor(() => expect(screen.getByRole('button')).not.toBeBusy());
  });
});

describe('TextField', () => {
  test('shows the character count', async () => {
    await renderComponent(<TextField label="Note" value="Leak" maxLength={2000} hasCounter />);

    expect(screen.getByText('4/2,000')).toBeOnTheScreen();
  });

  test('replaces the hint with the error', async () => {
    await renderComponent(<TextField label="Note" value="" hint="Optional" error="Too long" />);

    expect(screen.getByRole('alert')).toHaveTextContent(/Too long/);
    expect(screen.queryByText('Optional')).toBeNull();
  });
});

describe('CodeInput', () => {
  test.each([
    [{ length: 6, isNumeric: true }, 'Your code is 482 916.', '482916'],
    [{ length: 6, isNumeric: true }, '৪৮২৯১৬', '482916'],
  ])('with %j reads %j as %j', async (props, text, expectedCode) => {
    const onChangeText = jest.fn();
    await renderComponent(
      <CodeInput label="Code" value="" onChangeText={onChangeText} {...props} />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), text);

    expect(onChangeText).toHaveBeenCalledWith(expectedCode);
  });

  test('starts a new code when typing continues after a refused one', async () => {
    const onChangeText = jest.fn();
    await renderComponent(
      <CodeInput
        label="Code"
        length={6}
        value="482916"
        error="Wrong"
        onChangeText={onChangeText}
      />,
    );

    fireEvent.changeText(screen.getByLabelText('Code'), '4829167');

    expect(onChangeText).toHaveBeenCalledWith('7');
  });
});

describe('MonthSwitcher', () => {
  test('moves from January to December of the previous year', async () => {
    const onChange = jest.fn();
    await renderComponent(<MonthSwitcher period="2027-01" onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));

    expect(onChange).toHaveBeenCalledWith('2026-12');
  });

  test('stops at maxPeriod', async () => {
    await renderComponent(<MonthSwitcher period="2027-01" maxPeriod="2027-01" />);

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});
