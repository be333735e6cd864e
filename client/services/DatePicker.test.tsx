import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import { InlineWheel, SystemDialogs } from "@/services/DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

let props;

beforeEach(() => {
  jest.clearAllMocks();
  props = {
    mode: "datetime",
    value: 2_000,
    minimum: 1_000,
    maximum: 9_000,
    timeZone: "Europe/Berlin",
    isDark: true,
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
});

describe("the iOS wheel", () => {
  const getWheel = () => DateTimePicker.mock.lastCall[0];

  it("shows the value within its bounds, in the given zone and theme", () => {
    render(<InlineWheel {...props} />);

    expect(getWheel()).toMatchObject({
      mode: "datetime",
      value: new Date(2_000),
      minimumDate: new Date(1_000),
      maximumDate: new Date(9_000),
      timeZoneName: "Europe/Berlin",
      themeVariant: "dark",
    });
  });

  it("reports a change in epoch milliseconds", () => {
    render(<InlineWheel {...props} />);

    getWheel().onValueChange({}, new Date(3_000));

    expect(props.onChange).toHaveBeenCalledWith(3_000);
  });
});

describe("the Android dialogs", () => {
  const getDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it("ask for the time on the chosen date", () => {
    render(<SystemDialogs {...props} />);

    getDialog().onValueChange({}, new Date(3_000));

    expect(getDialog()).toMatchObject({
      mode: "time",
      value: new Date(3_000),
      timeZoneName: "Europe/Berlin",
      is24Hour: false,
    });
  });

  it("report a date and time once both are chosen", () => {
    render(<SystemDialogs {...props} />);

    getDialog().onValueChange({}, new Date(3_000));
    getDialog().onValueChange({}, new Date(4_000));

    expect(props.onChange.mock.calls).toEqual([[4_000]]);
  });

  it.each(["date", "time"])("close after one choice in mode %s", (mode) => {
    render(<SystemDialogs {...props} mode={mode} />);

    getDialog().onValueChange({}, new Date(3_000));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it("report a cancellation", () => {
    render(<SystemDialogs {...props} />);

    getDialog().onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it("do not reset the user's selection when the parent renders again", () => {
    render(<SystemDialogs {...props} />);

    screen.rerender(
      <SystemDialogs {...props} maximum={9_500} onDismiss={() => {}} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("close the open dialog on unmount", () => {
    render(<SystemDialogs {...props} />);
    getDialog().onValueChange({}, new Date(3_000));

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([["time"]]);
  });
});
