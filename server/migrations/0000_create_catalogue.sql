CREATE TABLE "audio_files" (
	"file_name" text PRIMARY KEY NOT NULL,
	"sight_ids" text[] NOT NULL,
	"tour_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_references" (
	"media_type" text NOT NULL,
	"name" text NOT NULL,
	"unreferenced_at" timestamp (3) with time zone,
	CONSTRAINT "media_references_media_type_name_pk" PRIMARY KEY("media_type","name")
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"pack_type" text NOT NULL,
	"owner_id" text NOT NULL,
	"lang" text NOT NULL,
	"version" integer NOT NULL,
	"tile_region_id" text NOT NULL,
	"files" json NOT NULL,
	"is_removed" boolean NOT NULL,
	CONSTRAINT "packs_pack_type_owner_id_lang_pk" PRIMARY KEY("pack_type","owner_id","lang")
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"published_at" timestamp (3) with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"record_type" text NOT NULL,
	"id" text NOT NULL,
	"data" json,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "records_record_type_id_pk" PRIMARY KEY("record_type","id")
);
--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_changed_at_publications_published_at_fk" FOREIGN KEY ("changed_at") REFERENCES "public"."publications"("published_at") ON DELETE no action ON UPDATE no action;