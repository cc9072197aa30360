import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import type { OperatorService } from "./operator.service.ts";

/** An option without a default is required. */
type Option = { placeholder: string } | { default: string };

export type Command<OptionName extends string = string> = {
  name: string;
  options: Record<OptionName, Option>;
  /** Returns the text to print. */
  run(operator: OperatorService, options: Record<OptionName, string>): Promise<string>;
};

/** Infers the option names that `run` receives. */
export function defineCommand<OptionName extends string>(command: Command<OptionName>): Command {
  return command;
}

function formatUsage({ name, options }: Command): string {
  const parts = Object.entries(options).map(([optionName, option]) =>
    "default" in option
      ? `[--${optionName} ${option.default}]`
      : `--${optionName} ${option.placeholder}`,
  );
  return [name, ...parts].join(" ");
}

export function parseCommandLine(
  commands: Command[],
  [commandName, ...args]: string[],
): { command: Command; options: Record<string, string> } {
  const command = commands.find(({ name }) => name === commandName);
  if (!command) throw new Error(["Commands:", ...commands.map(formatUsage)].join("\n  "));

  const optionEntries = Object.entries(command.options);
  const { values } = parseArgs({
    args,
    options: Object.fromEntries(optionEntries.map(([name]) => [name, { type: "string" as const }])),
  });
  const options: Record<string, string> = {};
  for (const [name, option] of optionEntries) {
    const value = values[name]?.trim() ?? ("default" in option ? option.default : "");
    if (!value) throw new Error(`Missing --${name}. Usage: ${formatUsage(command)}`);
    options[name] = value;
  }
  return { command, options };
}

/** Reads the first line of standard input. Only a terminal is shown `prompt`. */
export async function readInputLine(prompt: string, { isSecret = false } = {}): Promise<string> {
  if (process.stdin.isTTY) console.error(prompt);
  // In terminal mode readline does the echoing, and without an output stream it echoes nothing.
  const lines = createInterface({
    input: process.stdin,
    terminal: isSecret && process.stdin.isTTY,
  });
  try {
    for await (const line of lines) return line;
    return "";
  } finally {
    lines.close();
  }
}
