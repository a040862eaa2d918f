import { loaded } from '../AppRun';

/** Without a layout, lists take every row to be this high, and all their rows to fit. */
export const ROW_HEIGHT = 56;
const LIST_HEIGHT = 1400;

const FIELDS = /^(AndroidTextInput|RCT\w+TextInputView)$/;
const SCREENS = /^RNS(Modal)?Screen$/;

/** A screen of react-native-screens. One that is preloaded or on another tab is in no window. */
function screenComponent(name, run, InWindow) {
  const { Component, createElement } = loaded('react');
  const isActive = (props) => props.activityState !== 0;

  return class NativeScreen extends Component {
    static contextType = InWindow;

    componentDidMount() {
      if (isActive(this.props)) this.appear();
    }

    componentDidUpdate(before) {
      if (isActive(this.props) && !isActive(before)) this.appear();
    }

    appear() {
      for (const event of ['onWillAppear', 'onAppear']) {
        run.post(() => void this.props[event]?.({ nativeEvent: {} }));
      }
    }

    render() {
      const value = this.context && isActive(this.props);
      return createElement(InWindow, { value }, createElement(name, this.props));
    }
  };
}

/** Puts our text fields and screens among the inert views of React Native's preset. */
export function replaceViews(run, { keyboard, system, layout }) {
  jest.dontMock('react-native/Libraries/Components/TextInput/TextInput');
  const InWindow = loaded('react').createContext(true);
  const registry = loaded('react-native/Libraries/NativeComponent/NativeComponentRegistry');
  const inert = registry.get.getMockImplementation();
  registry.get.mockImplementation((name) => {
    if (FIELDS.test(name)) return keyboard.fieldComponent(run, InWindow);
    return SCREENS.test(name) ? screenComponent(name, run, InWindow) : inert(name);
  });

  const tags = new Map();
  jest.doMock('react-native/Libraries/ReactNative/RendererProxy', () => ({
    dispatchCommand: (view, command, values) => view.commands?.[command](...values),
    findNodeHandle: (view) => view && (tags.get(view) ?? tags.set(view, tags.size + 1).size),
  }));

  if (layout) return layout.attach(run);
  const MEASURING = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
  const box = (height) => () => ({ x: 0, y: 0, width: system.window.width, height });
  jest.doMock(MEASURING, () => ({
    ...jest.requireActual(MEASURING),
    measureParentSize: box(LIST_HEIGHT),
    measureFirstChildLayout: box(LIST_HEIGHT),
    measureItemLayout: box(ROW_HEIGHT),
  }));
}
