CREATE TABLE "borrow_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"army_id" text NOT NULL,
	"army_name" text NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"lender_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"lent_at" timestamp with time zone,
	"ended_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "challenge_scores" (
	"user_id" uuid NOT NULL,
	"run_id" text NOT NULL,
	"score" bigint NOT NULL,
	CONSTRAINT "challenge_scores_user_id_run_id_pk" PRIMARY KEY("user_id","run_id")
);
--> statement-breakpoint
CREATE TABLE "feed_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"ref_id" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"day" text NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "feed_events_subject" UNIQUE("ref_id","user_id","type")
);
--> statement-breakpoint
CREATE TABLE "finishes" (
	"user_id" uuid NOT NULL,
	"unit_id" text NOT NULL,
	"day" text NOT NULL,
	"models" integer NOT NULL,
	CONSTRAINT "finishes_user_id_day_unit_id_pk" PRIMARY KEY("user_id","day","unit_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"a_id" uuid NOT NULL,
	"b_id" uuid NOT NULL,
	"status" text NOT NULL,
	"since" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "friendships_a_id_b_id_pk" PRIMARY KEY("a_id","b_id")
);
--> statement-breakpoint
CREATE TABLE "wrong_codes" (
	"guesser" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"since" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "army_shares" (
	"user_id" uuid NOT NULL,
	"army_id" text NOT NULL,
	"share_code" text NOT NULL,
	"public" boolean NOT NULL,
	CONSTRAINT "army_shares_user_id_army_id_pk" PRIMARY KEY("user_id","army_id"),
	CONSTRAINT "army_shares_code" UNIQUE("share_code")
);
--> statement-breakpoint
CREATE TABLE "showcase_flags" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text,
	"settled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "showcase_flags_user_id_post_id_pk" PRIMARY KEY("user_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "showcase_photos" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"unit_id" text NOT NULL,
	"width" bigint NOT NULL,
	"height" bigint NOT NULL,
	"taken_at" text NOT NULL,
	CONSTRAINT "showcase_photos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "showcase_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"unit_id" text NOT NULL,
	"audience" text,
	"caption" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "showcase_posts_unit" UNIQUE("user_id","unit_id")
);
--> statement-breakpoint
CREATE TABLE "shown_armies" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"keys" text[] NOT NULL,
	"created_at" text NOT NULL,
	"army" json NOT NULL,
	CONSTRAINT "shown_armies_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "shown_totals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"stages" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shown_units" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"key" text NOT NULL,
	"owned_models" integer NOT NULL,
	"unit" json NOT NULL,
	CONSTRAINT "shown_units_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "borrow_requests" ADD CONSTRAINT "borrow_requests_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "borrow_requests" ADD CONSTRAINT "borrow_requests_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenge_scores" ADD CONSTRAINT "challenge_scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_events" ADD CONSTRAINT "feed_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "finishes" ADD CONSTRAINT "finishes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_a_id_users_id_fk" FOREIGN KEY ("a_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_b_id_users_id_fk" FOREIGN KEY ("b_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "army_shares" ADD CONSTRAINT "army_shares_user_id_army_id_shown_armies_user_id_id_fk" FOREIGN KEY ("user_id","army_id") REFERENCES "public"."shown_armies"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "showcase_flags" ADD CONSTRAINT "showcase_flags_post_id_showcase_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."showcase_posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "showcase_flags" ADD CONSTRAINT "showcase_flags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "showcase_photos" ADD CONSTRAINT "showcase_photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "showcase_posts" ADD CONSTRAINT "showcase_posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_armies" ADD CONSTRAINT "shown_armies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_totals" ADD CONSTRAINT "shown_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shown_units" ADD CONSTRAINT "shown_units_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "borrow_requests_from" ON "borrow_requests" USING btree ("from_id");--> statement-breakpoint
CREATE INDEX "borrow_requests_to" ON "borrow_requests" USING btree ("to_id");--> statement-breakpoint
CREATE UNIQUE INDEX "borrow_requests_out" ON "borrow_requests" USING btree ("lender_id","army_id") WHERE "borrow_requests"."status" = 'accepted';--> statement-breakpoint
CREATE INDEX "feed_events_day" ON "feed_events" USING btree ("user_id","day");--> statement-breakpoint
CREATE INDEX "finishes_unit" ON "finishes" USING btree ("unit_id","user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "friendships_asked" ON "friendships" USING btree ("b_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair" ON "friendships" USING btree (least("a_id", "b_id"),greatest("a_id", "b_id"));--> statement-breakpoint
CREATE INDEX "showcase_flags_post" ON "showcase_flags" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "showcase_photos_unit" ON "showcase_photos" USING btree ("unit_id","user_id");--> statement-breakpoint
CREATE INDEX "showcase_posts_community" ON "showcase_posts" USING btree ("at","id") WHERE "showcase_posts"."audience" = 'community';--> statement-breakpoint
CREATE INDEX "shown_units_key" ON "shown_units" USING btree ("key","user_id");