import { loaded } from '../AppRun';
import { IS_ANDROID } from './System';

/**
 * The on-screen keyboard, and the native views under React Native's own `TextInput`. They follow
 * RCTTextInputComponentView.mm, ReactEditText.kt and ReactTextInputManager.kt: a view holds its own
 * text, counts its edits, and ignores text from JavaScript that has not yet seen them all.
 */
export class Keyboard {
  /** The native view that has the focus. */
  field = null;
  isUp = false;
  /** How often the keyboard has gone down, however briefly. */
  drops = 0;

  hide() {
    if (this.isUp) this.drops += 1;
    this.isUp = false;
  }

  get focused() {
    if (!this.field || !this.isUp) throw new Error('The keyboard is not up');
    return this.field;
  }

  fieldComponent(run, InWindow) {
    const { Component, createElement } = loaded('react');
    const inputs = () => loaded('react-native').TextInput.State;
    const keyboard = this;
    run.onKill(() => Object.assign(keyboard, { field: null, isUp: false }));

    return class NativeField extends Component {
      static contextType = InWindow;
      text = this.props.text ?? '';
      /** An autocorrection on offer, which the keyboard applies when the view loses the focus. */
      correction = undefined;
      private eventCount = 0;
      private exists = true;
      private hasBeenInWindow = false;

      commands = {
        focus: () => this.takeFocus(),
        blur: () => this.dropFocus(),
        setTextAndSelection: (eventCount, text) => this.setFromJavaScript(eventCount, text),
      };
      focus = () => inputs().focusTextInput(this);
      blur = () => inputs().blurTextInput(this);

      /** A change by the user or the keyboard. JavaScript hears of it later. */
      edit(text) {
        this.text = text;
        this.eventCount += 1;
        this.send('onChange');
      }

      pressKey(key) {
        if (this.props.editable === false) return;
        this.send('onKeyPress', { key });
        this.edit(key === 'Backspace' ? [...this.text].slice(0, -1).join('') : this.text + key);
      }

      pressReturn() {
        const { submitBehavior } = this.props;
        if (submitBehavior === 'newline') {
          this.send('onKeyPress', { key: 'Enter' });
          return this.edit(`${this.text}\n`);
        }
        this.send('onSubmitEditing');
        if (submitBehavior === 'blurAndSubmit') this.dropFocus();
      }

      takeFocus() {
        if (!this.context) return;
        keyboard.isUp = true;
        if (keyboard.field === this) return;
        keyboard.field?.endEditing();
        keyboard.field = this;
        this.send('onFocus');
      }

      dropFocus() {
        // Android hides the keyboard even if another view has the focus by now.
        if (IS_ANDROID || keyboard.field === this) keyboard.hide();
        if (keyboard.field === this) this.endEditing();
      }

      componentDidMount() {
        this.followWindow();
      }

      componentDidUpdate(before) {
        const { text, mostRecentEventCount } = this.props;
        if (text !== before.text) this.setFromJavaScript(mostRecentEventCount, text ?? '');
        this.followWindow();
      }

      componentWillUnmount() {
        this.exists = false;
        if (keyboard.field === this) this.dropFocus();
      }

      render() {
        return createElement('TextInput', {
          ...this.props,
          value: this.props.text,
          readText: () => this.text,
        });
      }

      private followWindow() {
        if (!this.context && keyboard.field === this) this.dropFocus();
        if (!this.context || this.hasBeenInWindow) return;
        this.hasBeenInWindow = true;
        if (this.props.autoFocus) this.takeFocus();
      }

      private setFromJavaScript(eventCount, text) {
        if (eventCount < this.eventCount || typeof text !== 'string') return;
        this.text = text;
      }

      private endEditing() {
        if (this.correction !== undefined) {
          // iOS reports the word that it puts in as one key.
          if (!IS_ANDROID) this.send('onKeyPress', { key: this.correction.split(' ').at(-1) });
          this.edit(this.correction);
        }
        this.correction = undefined;
        keyboard.field = null;
        const events = IS_ANDROID ? ['onBlur', 'onEndEditing'] : ['onEndEditing', 'onBlur'];
        for (const name of events) this.send(name);
      }

      private send(name, more = {}) {
        const nativeEvent = { text: this.text, eventCount: this.eventCount, ...more };
        const event = { nativeEvent, timeStamp: performance.now() };
        // React Native drops the events of a view that has gone.
        run.post(() => void (this.exists && this.props[name]?.(event)), 'keyboard');
      }
    };
  }
}
