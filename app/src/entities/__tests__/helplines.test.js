import { createCallUrl, createTextUrl, getHelplines } from "../helplines";

describe("getHelplines", () => {
  it.each([
    ["AU", "12-14", "1800 55 1800"],
    ["AU", "18-25", "1800 55 1800"],
    ["NZ", "15-17", "0800 376 633"],
    ["NZ", "18-25", "1737"],
    ["GB", "15-17", "0800 1111"],
    ["GB", "18-25", "116 123"],
    ["IE", "12-14", "1800 66 66 66"],
    ["IE", "18-25", "116 123"],
    ["US", "12-14", "988"],
    ["CA", "18-25", "1-800-668-6868"],
  ])("in %s for ages %s lists %s first", (countryCode, ageBand, expectedNumber) => {
    expect(getHelplines(countryCode, ageBand).callLines[0].number).toBe(expectedNumber);
  });

  it("lists a line for all ages first when the age band is unknown", () => {
    expect(getHelplines("GB").callLines[0].name).toBe("Samaritans");
  });

  it.each(["AU", "CA", "GB", "IE", "NZ", "US"])("offers a text line in %s", (countryCode) => {
    expect(getHelplines(countryCode).textLines).not.toEqual([]);
  });

  it.each(["FR", null])("has no number for the country %s", (countryCode) => {
    expect(getHelplines(countryCode)).toMatchObject({ emergencyNumbers: [], callLines: [], textLines: [] });
  });
});

describe("createCallUrl", () => {
  it("removes formatting and keeps the international prefix", () => {
    expect(createCallUrl("+44 (20) 7946-0000")).toBe("tel:+442079460000");
  });
});

describe("createTextUrl", () => {
  it("fills in the keyword", () => {
    expect(createTextUrl("85258", "SHOUT")).toBe("sms:85258?&body=SHOUT");
  });
});
