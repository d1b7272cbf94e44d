CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_provider" text NOT NULL,
	"subject" text NOT NULL,
	"refresh_token" text,
	"friend_code" text NOT NULL,
	"display_name" text NOT NULL,
	"tier" text DEFAULT 'free' NOT NULL,
	"tier_source" text,
	"tier_expires_at" timestamp with time zone,
	"tier_check_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_friend_code" UNIQUE("friend_code"),
	CONSTRAINT "users_identity" UNIQUE("auth_provider","subject")
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"state" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"app_url" text NOT NULL,
	"app_state" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_nonces" (
	"nonce" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waiting_refresh_tokens" (
	"identity_token_hash" text PRIMARY KEY NOT NULL,
	"refresh_token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"offer_id" text NOT NULL,
	"is_test" boolean NOT NULL,
	"in_force" boolean NOT NULL,
	"expires_at" timestamp with time zone,
	"replaced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "purchases_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"seq" bigint NOT NULL,
	"envelope" json NOT NULL,
	"bytes" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"binned_at" bigint,
	"usage_key" text,
	"usage_amount" integer,
	"unpaid" text,
	CONSTRAINT "records_user_id_type_id_pk" PRIMARY KEY("user_id","type","id")
);
--> statement-breakpoint
CREATE TABLE "sync_writes" (
	"user_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"token" text NOT NULL,
	"written_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sync_writes_user_id_seq_pk" PRIMARY KEY("user_id","seq")
);
--> statement-breakpoint
CREATE TABLE "usage_peaks" (
	"user_id" uuid NOT NULL,
	"usage_key" text NOT NULL,
	"amount" integer NOT NULL,
	CONSTRAINT "usage_peaks_user_id_usage_key_pk" PRIMARY KEY("user_id","usage_key")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_writes" ADD CONSTRAINT "sync_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_peaks" ADD CONSTRAINT "usage_peaks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_tier_check" ON "users" USING btree ("tier_check_at");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_user" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "records_seq" ON "records" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "records_usage" ON "records" USING btree ("user_id","usage_key","usage_amount") WHERE "records"."usage_key" is not null;--> statement-breakpoint
CREATE INDEX "records_binned" ON "records" USING btree ("binned_at") WHERE "records"."binned_at" is not null;--> statement-breakpoint
CREATE INDEX "sync_writes_age" ON "sync_writes" USING btree ("written_at");