CREATE TABLE `drafts` (
	`id` integer PRIMARY KEY NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `kits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`grade` text NOT NULL,
	`scale` text NOT NULL,
	`series` text,
	`price_minor` integer,
	`purchase_date` text,
	`status` text NOT NULL,
	`cover_photo_id` text,
	`notes` text NOT NULL,
	`started_at` text,
	`completed_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`duplicate_key` text NOT NULL,
	FOREIGN KEY (`cover_photo_id`) REFERENCES `photos`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `kits_created_at` ON `kits` (`created_at`);--> statement-breakpoint
CREATE INDEX `kits_sort_key` ON `kits` (`sort_key`);--> statement-breakpoint
CREATE INDEX `kits_price` ON `kits` (`price_minor`);--> statement-breakpoint
CREATE INDEX `kits_status_created_at` ON `kits` (`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `kits_status_sort_key` ON `kits` (`status`,`sort_key`);--> statement-breakpoint
CREATE INDEX `kits_status_price` ON `kits` (`status`,`price_minor`);--> statement-breakpoint
CREATE INDEX `kits_status_completed_at` ON `kits` (`status`,`completed_at`);--> statement-breakpoint
CREATE INDEX `kits_purchase_date` ON `kits` (`purchase_date`,`price_minor`);--> statement-breakpoint
CREATE INDEX `kits_search_key` ON `kits` (`search_key`);--> statement-breakpoint
CREATE INDEX `kits_duplicate_key` ON `kits` (`duplicate_key`);--> statement-breakpoint
CREATE INDEX `kits_cover_photo` ON `kits` (`cover_photo_id`);--> statement-breakpoint
CREATE INDEX `kits_grade` ON `kits` (`grade`);--> statement-breakpoint
CREATE INDEX `kits_scale` ON `kits` (`scale`);--> statement-breakpoint
CREATE TABLE `paints` (
	`id` text PRIMARY KEY NOT NULL,
	`brand` text NOT NULL,
	`code` text,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`finish` text NOT NULL,
	`swatch_hex` text NOT NULL,
	`quantity` text NOT NULL,
	`wishlist` integer NOT NULL,
	`owned_count` integer NOT NULL,
	`notes` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`brand_key` text NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	`duplicate_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `paints_sort_key` ON `paints` (`sort_key`,`search_key`,`quantity`,`wishlist`);--> statement-breakpoint
CREATE INDEX `paints_brand` ON `paints` (`brand_key`,`sort_key`);--> statement-breakpoint
CREATE INDEX `paints_brand_summary` ON `paints` (`brand_key`,`brand`,`created_at`,`quantity`,`wishlist`);--> statement-breakpoint
CREATE INDEX `paints_duplicate_key` ON `paints` (`duplicate_key`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`file_uri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_owner` ON `photos` (`owner_type`,`owner_id`,`sort_index`);--> statement-breakpoint
CREATE INDEX `photos_file_uri` ON `photos` (`file_uri`);--> statement-breakpoint
CREATE TABLE `recipe_items` (
	`id` text PRIMARY KEY NOT NULL,
	`recipe_id` text NOT NULL,
	`paint_id` text,
	`parts` real NOT NULL,
	`role` text NOT NULL,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`paint_id`) REFERENCES `paints`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `recipe_items_recipe` ON `recipe_items` (`recipe_id`,`sort_index`);--> statement-breakpoint
CREATE INDEX `recipe_items_paint` ON `recipe_items` (`paint_id`,`recipe_id`);--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`thinner_percent` real,
	`note` text NOT NULL,
	`source_stage_id` text,
	`created_at` text NOT NULL,
	`search_key` text NOT NULL,
	`sort_key` text NOT NULL,
	FOREIGN KEY (`source_stage_id`) REFERENCES `stages`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `recipes_sort_key` ON `recipes` (`sort_key`);--> statement-breakpoint
CREATE INDEX `recipes_source_stage` ON `recipes` (`source_stage_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`currency_symbol` text NOT NULL,
	`schema_version` integer NOT NULL,
	`theme_mode` text NOT NULL,
	`last_exported_at` text
);
--> statement-breakpoint
CREATE TABLE `stage_paints` (
	`id` text PRIMARY KEY NOT NULL,
	`stage_id` text NOT NULL,
	`paint_id` text,
	`parts` real,
	`role` text NOT NULL,
	`sort_index` integer NOT NULL,
	FOREIGN KEY (`stage_id`) REFERENCES `stages`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`paint_id`) REFERENCES `paints`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `stage_paints_stage` ON `stage_paints` (`stage_id`,`sort_index`);--> statement-breakpoint
CREATE INDEX `stage_paints_paint` ON `stage_paints` (`paint_id`,`stage_id`);--> statement-breakpoint
CREATE TABLE `stages` (
	`id` text PRIMARY KEY NOT NULL,
	`kit_id` text NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`recipe_id` text,
	`thinner_percent` real,
	`created_at` text NOT NULL,
	FOREIGN KEY (`kit_id`) REFERENCES `kits`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `stages_kit` ON `stages` (`kit_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `stages_recipe` ON `stages` (`recipe_id`,`date`,`created_at`);