import { execFileSync } from "node:child_process";

import { getServerExecutable } from "../../scripts/paths";
import { getEnvironment } from "../harness/environment";

const QUERY_SCRIPT = `
import json, sys, psycopg
database_url, statement, *parameters = sys.argv[1:]
with psycopg.connect(database_url, row_factory=psycopg.rows.dict_row) as connection:
    cursor = connection.execute(statement, parameters)
    print(json.dumps(cursor.fetchall() if cursor.description else [], default=str))
`;

/** For states that no route produces, such as an expired link. Parameters replace each `%s`. */
export function runSql(
  statement: string,
  ...parameters: string[]
): Record<string, unknown>[] {
  const output = execFileSync(
    getServerExecutable("python"),
    [
      "-c",
      QUERY_SCRIPT,
      getEnvironment().databaseUrl,
      statement,
      ...parameters,
    ],
    { encoding: "utf8" },
  );
  return JSON.parse(output);
}
