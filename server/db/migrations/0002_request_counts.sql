CREATE UNLOGGED TABLE "request_counts" (
	"caller" text NOT NULL,
	"kind" text NOT NULL,
	"count" integer NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "request_counts_caller_kind_pk" PRIMARY KEY("caller","kind")
);
--> statement-breakpoint
INSERT INTO "request_counts" SELECT "guesser", 'wrong codes', "count", "since" + interval '1 hour' FROM "wrong_codes";
--> statement-breakpoint
DROP TABLE "wrong_codes" CASCADE;
